import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { radii, sizes, spacing, type ResultStyle, type TextVariant } from '../../theme';
import { Icon, Text } from '../ui';

const ICON_SCALE = 0.62;
const SHORT_TITLE_MAX_LENGTH = 5;
/** The narrowest window in which "ALREADY USED" fits on one line at the regular size. */
const REGULAR_TITLE_MIN_WIDTH = 370;

function selectTitleVariant(title: string, windowWidth: number): TextVariant {
  if (title.length <= SHORT_TITLE_MAX_LENGTH) return 'resultLarge';
  return windowWidth >= REGULAR_TITLE_MIN_WIDTH ? 'result' : 'resultSmall';
}

interface ResultHeadlineProps {
  resultStyle: ResultStyle;
  instruction: string;
}

export function ResultHeadline({ resultStyle, instruction }: ResultHeadlineProps) {
  const { title, icon, fill, text } = resultStyle;
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const size = isCompact ? sizes.resultCircleSmall : sizes.resultCircle;
  return (
    <View style={[styles.headline, { gap: isCompact ? spacing.md : spacing.xl }]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: text }]}>
        <Icon name={icon} size={Math.round(size * ICON_SCALE)} color={fill} />
      </View>
      <View style={styles.text}>
        <Text variant={selectTitleVariant(title, width)} isCentered style={{ color: text }}>
          {title}
        </Text>
        <Text variant="subheading" isCentered numberOfLines={4} style={{ color: text }}>
          {instruction}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
