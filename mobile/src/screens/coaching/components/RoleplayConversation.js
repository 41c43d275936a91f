import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppText from '../../../components/AppText';
import AssistantBubble from '../../../components/AssistantBubble';
import Button from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import { SkeletonLines } from '../../../components/Skeleton';
import UserBubble from '../../../components/UserBubble';
import { PERSONA_APPEARANCES } from '../coachingAppearance';
import { useRoleplay } from '../hooks/useRoleplay';
import RoleplayDock from './RoleplayDock';

/** `onEnded` receives the id of the stored session, or null if there is none. */
export default function RoleplayConversation({ setup, onEnded }) {
  const { t } = useTranslation('coaching');
  const confirm = useConfirm();
  const roleplay = useRoleplay(setup, onEnded);
  const scrollRef = useRef(null);
  const { messages, isPending } = roleplay;
  const bubbleProps = { label: t(`personas.${setup.persona}.title`), icon: PERSONA_APPEARANCES[setup.persona].icon };
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });

  async function confirmLeaving() {
    const question = { ...t('roleplay.leave', { returnObjects: true }), isDestructive: true };
    if ((messages.length === 1 && !roleplay.text) || (await confirm(question))) onEnded(null);
  }

  return (
    <Screen isTab isScrollable={false}>
      <View className="min-h-16 flex-row items-center gap-1 border-b border-border py-2 pl-1 pr-4">
        <IconButton icon={X} label={t('roleplay.leaveLabel')} onPress={confirmLeaving} />
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {t(`personas.${setup.persona}.name`)}
          </AppText>
          <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
            {t(`goals.${setup.goal}.title`)}
          </AppText>
        </View>
        <Button
          variant="secondary"
          label={t('roleplay.end')}
          isLoading={roleplay.isEnding}
          onPress={roleplay.endSession}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
        contentContainerClassName="gap-3 px-4 py-3"
      >
        <AppText variant="caption" tone="textSecondary" className="px-4 text-center">
          {`${t('roleplay.briefing')} ${t(`goals.${setup.goal}.text`)}`}
        </AppText>
        {messages.map(({ role, text }, index) =>
          role === 'user' ? (
            <UserBubble key={index} text={text} />
          ) : (
            <AssistantBubble key={index} testID="customer-message" {...bubbleProps}>
              <AppText selectable>{text}</AppText>
            </AssistantBubble>
          ),
        )}
        {isPending && messages.at(-1).role === 'user' && (
          <AssistantBubble {...bubbleProps}>
            <SkeletonLines />
          </AssistantBubble>
        )}
      </ScrollView>
      <RoleplayDock roleplay={roleplay} />
    </Screen>
  );
}
