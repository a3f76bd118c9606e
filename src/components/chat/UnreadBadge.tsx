import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';

export function UnreadBadge({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const count = useUnreadCount(orderId);
  if (count === 0) return null;
  return (
    <View style={styles.container}>
      <Badge tone="info" icon="chatbubble" label={t('chat.unread', { count })} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1, alignItems: 'flex-start' } });
