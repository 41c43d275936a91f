import { View } from 'react-native';
import AppText from './AppText';

/** Puts `label` above an input, and the `error` text, else the `hint`, below it. */
export default function FormField({ label, error, hint, children }) {
  return (
    <View className="gap-1.5">
      <AppText variant="label" tone="textSecondary" className="px-1">
        {label}
      </AppText>
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" tone="danger" className="px-1">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" tone="textSecondary" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
