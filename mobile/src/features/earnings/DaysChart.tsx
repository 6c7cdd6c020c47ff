import type { Earnings } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../i18n/dates';
import { typography } from '../../theme/tokens';
import { Bars, CHART_HEIGHT, gridLines } from './Bars';
import { ceilingFor } from './scale';

const steps = [{ name: 'increment' }, { name: 'decrement' }];

/** A finger, or a screen reader's swipe, picks the day that is read out. It starts on the best. */
export function DaysChart({ days }: Pick<Earnings, 'days'>): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [pickedIndex, setPickedIndex] = useState<number>();
  const last = days.length - 1;
  const values = days.map(({ credits }) => credits);
  const names = days.map(({ date }, at) =>
    at === last ? t('dates.today') : formatDate(date, date),
  );
  const highest = Math.max(...values);
  const ceiling = ceilingFor(highest);
  const index = pickedIndex ?? values.lastIndexOf(highest);
  const count = values[index] ?? 0;
  const reading = t(count > 0 && count === highest ? 'earnings.chart.best' : 'earnings.chart.day', {
    day: names[index],
    credits: t('wallet.credits', { count }),
  });

  const pick = (at: number): void => setPickedIndex(clamp(at, 0, last));
  const pickTouched = ({ nativeEvent }: GestureResponderEvent): void =>
    pick(Math.floor((nativeEvent.locationX / width) * days.length));

  return (
    <Stack gap="lg">
      <Text aria-hidden variant="small" tone="muted">
        {reading}
      </Text>
      <Row gap="sm" align="flex-start">
        <Stack grow gap="sm">
          <View
            accessible
            role="slider"
            tabIndex={0}
            aria-label={t('earnings.chart.label')}
            aria-valuemin={0}
            aria-valuemax={last}
            aria-valuenow={index}
            aria-valuetext={reading}
            accessibilityActions={steps}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              pick(index + (actionName === 'increment' ? 1 : -1))
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={pickTouched}
            onResponderMove={pickTouched}
            style={styles.plot}
          >
            <Bars values={values} ceiling={ceiling} chosenIndex={index} width={width} />
          </View>
          <Row aria-hidden justify="space-between">
            {[0, Math.floor(last / 2), last].map((at) => (
              <Text key={at} variant="caption" tone="muted">
                {names[at]}
              </Text>
            ))}
          </Row>
        </Stack>
        <Stack aria-hidden align="flex-end" justify="space-between" style={styles.scale}>
          {gridLines.map((share) => (
            <Text key={share} variant="caption" tone="muted">
              {t('wallet.amount', { amount: share * ceiling })}
            </Text>
          ))}
        </Stack>
      </Row>
    </Stack>
  );
}

const { lineHeight } = typography.caption;

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  scale: { height: CHART_HEIGHT + lineHeight, marginTop: -lineHeight / 2 },
});
