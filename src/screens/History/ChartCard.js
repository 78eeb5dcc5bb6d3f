import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { counted, shortDay } from '../../components/ui/format';
import { Segmented } from '../../components/ui/Segmented';
import { Text } from '../../components/ui/Text';
import { SPACE } from '../../components/ui/theme';
import { addDays } from '../../domain/days';
import { useAppSelector, useToday } from '../../redux/hooks';
import { meanRatings, selectChartPoints } from '../../redux/selectors/history';
import { Chart, daysPerPoint, LineSample } from './Chart';

const SPANS = [30, 90, 365].map((value) => ({ value, label: `${value} days` }));

/** @param {{ goalId: string | null }} props */
export function ChartCard({ goalId }) {
  const today = useToday();
  const [span, setSpan] = useState(SPANS[0].value);
  const points = useAppSelector((state) => selectChartPoints(state, goalId, span));
  const means = meanRatings(points);
  const [mood, energy] = [means.mood.toFixed(1), means.energy.toFixed(1)];
  const summary =
    `Mood and energy over ${span} days, with check-ins on ${counted(points.length, 'day')}. ` +
    `Mood averages ${mood} and energy ${energy}, out of 5.`;

  return (
    <Card>
      <Segmented label="Chart period" options={SPANS} value={span} onChange={setSpan} />
      {points.length === 0 ? (
        <Text color="muted" style={styles.empty}>
          No check-ins in these {span} days. Check in to chart your mood and energy.
        </Text>
      ) : (
        <View accessible role="img" aria-label={summary} style={styles.figure}>
          <Chart points={points} span={span} today={today} />
          <View style={styles.axis}>
            {[1 - span, Math.round((1 - span) / 2), 0].map((offset) => (
              <Text key={offset} type="detail">
                {shortDay(addDays(today, offset), span > 90 ? today : addDays(today, offset))}
              </Text>
            ))}
          </View>
          <View style={styles.legend}>
            <LineSample series="mood" label={`Mood ${mood}`} />
            <LineSample series="energy" label={`Energy ${energy}`} />
            {daysPerPoint(points) > 1 && <Text type="detail">Weekly averages</Text>}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: SPACE.lg, textAlign: 'center' },
  figure: { gap: SPACE.xs },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingLeft: SPACE.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, marginTop: SPACE.xs },
});
