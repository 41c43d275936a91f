import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/useColors';

/** A round brand-coloured surface with a highlight. `className` sets its size. */
export default function BrandGradient({ className = '', children }) {
  const { white } = useColors();
  return (
    <View className={`items-center justify-center overflow-hidden rounded-full bg-brand ${className}`}>
      <LinearGradient
        colors={[`${white}55`, `${white}00`]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.7, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
