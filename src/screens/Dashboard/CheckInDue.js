import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Face } from '../../components/ui/Face';
import { Inline } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { RADIUS, SPACE, themed } from '../../components/ui/theme';
import { ratingOptions, Tiles } from '../../components/ui/Tiles';
import { Touchable } from '../../components/ui/Touchable';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useAppNavigation } from '../../navigation/routes';
import { checkInNow } from '../../redux/edits/checkIns';
import { useAppDispatch, useAppSelector, useToday } from '../../redux/hooks';
import { selectIsCheckInDue } from '../../redux/selectors/dashboard';

const ASK_ENERGY = 'And your energy? 1 is drained, 5 is full.';

/** A face chosen yesterday is not today's. */
export function CheckInDue() {
  const today = useToday();
  return useAppSelector(selectIsCheckInDue) && <TwoTaps key={today} />;
}

function TwoTaps() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [mood, setMood] = useState(0);
  useAnnouncement(mood > 0 && ASK_ENERGY);
  return (
    <View style={styles.card}>
      <Inline wraps spreads style={styles.heading}>
        <Text type="strong">Check-in due</Text>
        <Button
          label="Check in"
          kind="link"
          onPress={() => navigation.navigate('CheckInEditor', mood ? { mood } : undefined)}
        />
      </Inline>
      <View role="group" aria-label="Mood" style={styles.faces}>
        {[1, 2, 3, 4, 5].map((rating) => (
          <Touchable
            key={rating}
            aria-label={`Mood ${rating}${rating === mood ? ', chosen' : ''}`}
            onPress={() => setMood(rating === mood ? 0 : rating)}
            style={[styles.face, rating === mood && styles.chosen]}
          >
            <Face rating={rating} size={38} />
          </Touchable>
        ))}
      </View>
      {mood > 0 && (
        <View style={styles.energy}>
          <Text type="label" color="text">
            {ASK_ENERGY}
          </Text>
          <Tiles
            label="Energy"
            role="button"
            options={ratingOptions('Energy')}
            chosen={[]}
            onPress={(energy) => dispatch(checkInNow({ mood, energy }))}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: { paddingBottom: SPACE.sm, borderRadius: RADIUS.card, backgroundColor: colors.accentSoft },
  heading: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  faces: { flexDirection: 'row', justifyContent: 'space-around', paddingHorizontal: SPACE.md },
  face: { padding: 3, borderWidth: 2, borderColor: colors.accentSoft, borderRadius: RADIUS.pill },
  chosen: { borderColor: colors.accent },
  energy: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
