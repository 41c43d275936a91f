import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/Icon';

/** Releasing a row beyond this distance carries out its action. */
export const SWIPE_THRESHOLD = 96;
const MIN_VISIBLE_DISTANCE = 16;

/** Shows the action under a swiped row, in full colour once a release would carry it out. */
export default function SwipeBackground({ isDone, swipeAnimatedValue }) {
  const [direction, setDirection] = useState(0);
  const [isPastThreshold, setIsPastThreshold] = useState(false);

  useEffect(() => {
    const listenerId = swipeAnimatedValue.addListener(({ value }) => {
      setDirection(Math.abs(value) < MIN_VISIBLE_DISTANCE ? 0 : Math.sign(value));
      setIsPastThreshold(Math.abs(value) > SWIPE_THRESHOLD);
    });
    return () => swipeAnimatedValue.removeListener(listenerId);
  }, [swipeAnimatedValue]);

  if (direction === 0) return null;
  const [icon, tone, classes] =
    direction > 0
      ? [isDone ? RotateCcw : Check, 'success', `items-start ${isPastThreshold ? 'bg-success' : 'bg-success/20'}`]
      : [Trash, 'danger', `items-end ${isPastThreshold ? 'bg-danger' : 'bg-danger/20'}`];
  return (
    <View className={`flex-1 justify-center rounded-card px-6 ${classes}`}>
      <Icon icon={icon} tone={isPastThreshold ? 'background' : tone} size={24} />
    </View>
  );
}
