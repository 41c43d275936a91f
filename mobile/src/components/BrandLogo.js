import { useState } from 'react';
import { Image, View } from 'react-native';
import { useSelector } from 'react-redux';
import markImage from '../../assets/splash.png';
import { selectWorkspace } from '../redux/slices/workspaceSlice';
import { useColors } from '../theme/useColors';

/** The connected company's logo on white, else Roadlark's mark in the brand colour. */
export default function BrandLogo({ size = 36 }) {
  const { brand } = useColors();
  const workspace = useSelector(selectWorkspace);
  const [failedUrl, setFailedUrl] = useState(null);
  const logoUrl = workspace?.branding.brandLogoUrl;
  if (!logoUrl || logoUrl === failedUrl) {
    return <Image aria-hidden source={markImage} tintColor={brand} style={{ width: size, height: size }} />;
  }
  return (
    <View className="rounded-xl bg-white p-1">
      <Image
        aria-label={workspace.name}
        role="img"
        source={{ uri: logoUrl }}
        resizeMode="contain"
        onError={() => setFailedUrl(logoUrl)}
        style={{ width: size - 8, height: size - 8 }}
      />
    </View>
  );
}
