import { ScrollView, View, useWindowDimensions } from 'react-native';
import AppText from '../../mobile/src/components/AppText';
import ThemeProvider from '../../mobile/src/theme/ThemeProvider';
import CameraPanel from './CameraPanel';
import SharingPanel from './SharingPanel';
import TaskPanel from './TaskPanel';
import VoicePanel from './VoicePanel';
import WorkspacePanel from './WorkspacePanel';

const MIN_FRAMED_WIDTH = 840;
const PANELS = [WorkspacePanel, VoicePanel, TaskPanel, CameraPanel, SharingPanel];

/** Shows the app in a phone-sized frame beside the stand-ins' controls, or alone on a narrow window. */
export default function DevelopmentFrame({ services, children }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
  return (
    <ThemeProvider>
      <View className={isFramed ? 'flex-1 flex-row items-center justify-center gap-10 p-4' : 'flex-1'}>
        <View
          className={
            isFramed ? 'h-full max-h-[860px] w-[406px] overflow-hidden rounded-[40px] border-8 border-border' : 'flex-1'
          }
        >
          {children}
        </View>
        {isFramed && (
          <ScrollView className="h-full max-h-[860px] w-[360px] grow-0" contentContainerClassName="gap-3">
            <AppText variant="heading">Development panel</AppText>
            <AppText variant="caption" tone="textSecondary">
              These controls stand in for the parts of a phone that a browser lacks.
            </AppText>
            {PANELS.map((Panel, index) => (
              <Panel key={index} services={services} />
            ))}
          </ScrollView>
        )}
      </View>
    </ThemeProvider>
  );
}
