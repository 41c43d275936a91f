import { Children } from 'react';
import { View } from 'react-native';

/** Lays out form fields in columns of equal width. */
export default function FieldRow({ children }) {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (field) => (
        <View className="flex-1">{field}</View>
      ))}
    </View>
  );
}
