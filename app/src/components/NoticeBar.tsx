import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { dismissNotice, notices } from '../store/notices';
import { MARGIN, RADIUS, themedStyles } from '../theme';
import { TextButton } from './Button';
import { Text } from './Text';

/** Takes its own space above the tab bar, so that it covers no row or button. */
export function NoticeBar() {
  const styles = useStyles();
  const notice = useSyncExternalStore(notices.subscribe, notices.get);
  const action = notice?.action;
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      {notice && (
        <View style={styles.notice}>
          <View style={styles.texts}>
            <Text variant="action" tone="onNotice">
              {notice.title}
            </Text>
            {notice.detail !== undefined && (
              <Text variant="note" tone="onNotice">
                {notice.detail}
              </Text>
            )}
          </View>
          {action && (
            <TextButton
              label={action.label}
              tone="noticeAction"
              onPress={() => {
                dismissNotice();
                action.run();
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  strip: { backgroundColor: palette.page },
  notice: {
    margin: 8,
    minHeight: 56,
    paddingLeft: MARGIN,
    paddingRight: 8,
    borderRadius: RADIUS,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.notice,
  },
  texts: { flexGrow: 1, flexBasis: 160, paddingVertical: 10, gap: 2 },
}));
