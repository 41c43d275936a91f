import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { presentWatchItem } from '@roadlark/assistant/watch';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import { readCurrentTime } from '../../../domain/localCalendar';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { formatInstant } from '../../../tasks/dueLabels';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';

function CardAction({ icon, tone, text, className = '', ...props }) {
  return (
    <Pressable className={`min-h-12 flex-row items-center gap-1.5 active:opacity-60 ${className}`} {...props}>
      <Icon icon={icon} tone={tone} size={16} />
      <AppText variant="label" tone={tone} numberOfLines={1} className="shrink">
        {text}
      </AppText>
    </Pressable>
  );
}

function WatchItemCard({ item }) {
  const { t, i18n } = useTranslation('watch');
  const { watch, services, reportError } = useRuntime();
  const lang = i18n.language;
  const { headline, summary } = presentWatchItem(item, lang);
  const category = item.category in CATEGORY_APPEARANCE ? item.category : 'other';
  const host = new URL(item.sourceUrl).hostname.replace(/^www\./, '');

  function openSource() {
    watch.markRead(item.id);
    services.linking.openUrl(item.sourceUrl).catch(reportError);
  }

  return (
    <Card testID="watch-item">
      <View className="flex-row items-center gap-3">
        <IconTile {...CATEGORY_APPEARANCE[category]} {...(item.read && { tone: 'textSecondary' })} />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={1}>
            {item.competitor}
          </AppText>
          <AppText variant="caption" tone="textSecondary">
            {`${t(`categories.${category}`)} · ${formatInstant(item.publishedAt, readCurrentTime(services.clock), { t, lang })}`}
          </AppText>
        </View>
        {!item.read && (
          <View accessible role="img" aria-label={t('unread')} className="h-2.5 w-2.5 rounded-full bg-brand" />
        )}
      </View>
      <AppText variant={item.read ? 'body' : 'strong'} className="mt-3">
        {headline}
      </AppText>
      {summary !== '' && (
        <AppText variant="label" tone="textSecondary" className="mt-1">
          {summary}
        </AppText>
      )}
      <View className="-mb-4 mt-3 flex-row flex-wrap justify-between gap-x-4 border-t border-border">
        <CardAction
          role="link"
          aria-label={t('openSource', { host })}
          icon={ExternalLink}
          tone="textSecondary"
          text={host}
          className="shrink"
          onPress={openSource}
        />
        {!item.read && (
          <CardAction
            role="button"
            icon={Check}
            tone="brandText"
            text={t('markRead')}
            onPress={() => watch.markRead(item.id)}
          />
        )}
      </View>
    </Card>
  );
}

export default memo(WatchItemCard);
