import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useToastInsetLayout } from './useToastInset';

/** Holds controls that are pinned to the bottom of a screen. Toasts appear above it. */
export default function BottomBar(props) {
  return <View onLayout={useToastInsetLayout('bar', useIsFocused())} {...props} />;
}
