import { useState } from 'react';
import { View } from 'react-native';
import { useFocusedSelector } from '../../../components/shell/useFocusedSelector';
import { IconButton } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { daySpan, longDay, oneDecimal, weekdayName, weekdaysFrom } from '../../../components/ui/format';
import { Inline } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { RATING_COLORS, RATING_INK, SPACE, themed, TOUCH_SIZE } from '../../../components/ui/theme';
import { ButtonOver } from '../../../components/ui/Touchable';
import { addDays, startOfWeek } from '../../../domain/days';
import { useAppSelector, useToday } from '../../../redux/hooks';
import { selectRatedDays } from '../../../redux/selectors/patterns';
import { selectWeekStart } from '../../../redux/selectors/records';

const WEEKS = [0, 1, 2, 3, 4];
const DAYS = 7 * WEEKS.length;

/**
 * Five weeks at a time, each day with its rating as a colour and a number.
 * @param {{ goalId: string | null, measure: import('../../../domain/patterns').Measure, chosen: string | null, onChoose: (day: string | null) => void }} props
 */
export function Calendar({ goalId, measure, chosen, onChoose }) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const [pagesBack, setPagesBack] = useState(0);
  const first = addDays(startOfWeek(today, weekStart), 7 - DAYS * (pagesBack + 1));
  const last = pagesBack === 0 ? today : addDays(first, DAYS - 1);
  const rated = useFocusedSelector((state) => selectRatedDays(state, first, last, goalId));
  const ratings = new Map(rated.map((each) => [each.day, each[measure]]));
  const unrated = goalId ? `no ${measure} for this goal` : 'no check-in';

  /** @param {string} day */
  function cell(day) {
    if (day > today) return <View key={day} style={styles.column} />;
    const rating = ratings.get(day);
    const ink = rating ? styles.ink : null;
    const shown = rating && oneDecimal(rating).replace('.0', '');
    return (
      <ButtonOver
        key={day}
        name={`${longDay(day)}: ${shown ? `${measure} ${shown}` : unrated}`}
        onPress={() => onChoose(day === chosen ? null : day)}
        style={[
          styles.column,
          styles.day,
          rating ? { backgroundColor: RATING_COLORS[Math.round(rating) - 1] } : styles.unrated,
          day === chosen && styles.chosen,
        ]}
      >
        <Text aria-hidden color="muted" maxFontSizeMultiplier={1.5} style={[styles.date, ink]}>
          {Number(day.slice(8))}
        </Text>
        <Text aria-hidden type="control" maxFontSizeMultiplier={1.3} isCentred style={ink}>
          {shown}
        </Text>
      </ButtonOver>
    );
  }

  return (
    <Card style={styles.card}>
      <Inline>
        <IconButton label="Earlier weeks" icon="back" onPress={() => setPagesBack(pagesBack + 1)} />
        <Text type="strong" isCentred style={styles.column}>
          {daySpan(first, last)}
          {last.slice(0, 4) !== today.slice(0, 4) && ` ${last.slice(0, 4)}`}
        </Text>
        <View style={styles.later}>
          {pagesBack > 0 && (
            <IconButton label="Later weeks" icon="forward" onPress={() => setPagesBack(pagesBack - 1)} />
          )}
        </View>
      </Inline>
      <View aria-hidden style={styles.week}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Text key={weekday} type="detail" isCentred style={styles.column}>
            {weekdayName(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} style={styles.week}>
          {weekdaysFrom(0).map((offset) => cell(addDays(first, 7 * week + offset)))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { gap: 3, marginTop: SPACE.xs, padding: SPACE.md, paddingTop: SPACE.xs },
  later: { width: TOUCH_SIZE },
  week: { flexDirection: 'row', gap: 3 },
  // Every cell has the border, or the empty ones would be narrower.
  column: { flex: 1, borderWidth: 2, borderColor: 'transparent' },
  day: { minHeight: TOUCH_SIZE, borderRadius: SPACE.sm },
  unrated: { backgroundColor: colors.background },
  chosen: { borderColor: colors.text },
  date: { paddingLeft: 2, fontSize: 11, lineHeight: 14 },
  ink: { color: RATING_INK },
}));
