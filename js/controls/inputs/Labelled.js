import {createContext, useContext, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {describeProblem} from '../../journal/problems';
import {Icon} from '../Icon';
import {useReveal} from '../Page';
import {Row} from '../Row';
import {useWording} from '../services';
import {Text} from '../Text';
import {makeStyles} from '../theme/theme';
import {useAnnouncement} from '../useAnnouncement';

/** Counts the presses of Save, so that each one scrolls to the first problem again. */
export const AttemptContext = createContext(0);

/** The message for a `problem(...)`. It sits under its field, so that correcting the field does not move it. */
export function Problem({problem, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const row = useRef(null);
  const reveal = useReveal();
  const attempt = useContext(AttemptContext);
  useEffect(() => {
    if (row.current) reveal(row.current);
  }, [attempt, reveal]);

  const message = problem && describeProblem(problem, t);
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Row ref={row} style={styles.problem}>
      <Icon name="alert-outline" tone="error" />
      <Text role="alert" tone="error" bold style={styles.message} testID={testID}>
        {message}
      </Text>
    </Row>
  );
}

export function Labelled({label, hint, problem, testID, children}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label ? <Text bold>{label}</Text> : null}
      {hint ? (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      {children}
      <Problem problem={problem} testID={testID && `${testID}.problem`} />
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  field: {gap: space.s, paddingVertical: 2},
  problem: {alignItems: 'flex-start', paddingTop: space.s},
  message: {flex: 1},
}));
