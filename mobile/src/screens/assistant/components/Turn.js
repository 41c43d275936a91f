import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UserBubble from '../../../components/UserBubble';
import Answer from './Answer';
import PendingReply from './PendingReply';

function Turn({ message, reply, isNewest }) {
  const { t } = useTranslation('assistant');
  return (
    <View className="gap-3 py-2">
      <UserBubble text={message.text || t('recording')} />
      {reply ? <Answer reply={reply} isNewest={isNewest} /> : <PendingReply message={message} />}
    </View>
  );
}

// Each query returns new row objects, but a stored message changes only in these fields.
const getRenderKey = ({ message, reply, isNewest }) =>
  [message.id, message.text === '', message.status, message.errorCode, reply?.id, isNewest].join();

export default memo(Turn, (previousProps, nextProps) => getRenderKey(previousProps) === getRenderKey(nextProps));
