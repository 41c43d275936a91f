import { useNavigation } from '@react-navigation/native';
import { presentWatchItem } from '@roadlark/assistant/watch';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { useRuntime } from '../../runtime/RuntimeContext';

export const WATCH_TOAST_ID = 'watchAlert';

/** Announces new items on any screen. Watch opens on top of the current screen, which keeps any unsaved text there. */
export default function WatchAlerts() {
  const { t, i18n } = useTranslation('watch');
  const navigation = useNavigation();
  const { watch } = useRuntime();

  const showAlert = useEffectEvent((items) => {
    const isWatchOpen = navigation.getState().routes.at(-1).name === 'Watch';
    if (isWatchOpen) return showToast(t('alert.count', { count: items.length }), { type: 'info' });
    const [{ competitor }] = items;
    const { headline } = presentWatchItem(items[0], i18n.language);
    const itemText = headline.includes(competitor.split(' ')[0]) ? headline : `${competitor} · ${headline}`;
    return showToast(items.length === 1 ? itemText : t('alert.count', { count: items.length }), {
      type: 'info',
      id: WATCH_TOAST_ID,
      actionLabel: t('alert.view'),
      onAction: () => navigation.navigate('Watch'),
    });
  });

  useEffect(() => watch.subscribeToAlerts((items) => showAlert(items)), [watch]);
  return null;
}
