import {useState} from 'react';
import {FlatList} from 'react-native';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  IconButton,
  makeStyles,
  Row,
  Screen,
  TextBox,
  useTheme,
  useToday,
  useWording,
} from '../controls';
import {addDays} from '../utilities/days';
import {joinFilled} from '../utilities/text';
import {FilterSheet, NO_FILTER} from './Partials/FilterSheet';
import {TimelineRow} from './Partials/TimelineRow';
import {useTimeline} from './useTimeline';

const filterInWords = ({types, from, to}, {t, format}) =>
  joinFilled([
    types.map(type => t(`timeline.types.${type}`)).join(', '),
    from && `${t('timeline.from')} ${format.day(from)}`,
    to && `${t('timeline.to')} ${format.day(to)}`,
  ]);

export function TimelineScreen({navigation}) {
  const styles = useStyles();
  const {scale} = useTheme();
  const wording = useWording();
  const {t, format} = wording;
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [isChoosing, setIsChoosing] = useState(false);
  const {entries, readMore} = useTimeline({...filter, search});
  const filterText = filterInWords(filter, wording);
  const nearDays = {[today]: t('tab.today'), [addDays(today, -1)]: t('common.yesterday')};
  const headingAt = index => {
    const {day} = entries[index];
    return day === entries[index - 1]?.day ? null : joinFilled([nearDays[day], format.longDay(day)]);
  };

  function apply(chosen) {
    setFilter(chosen);
    setIsChoosing(false);
  }

  const empty =
    search.trim() || filterText ? (
      <EmptyState icon="magnify" title={t('timeline.noMatch')} text={t('timeline.noMatchHint')} />
    ) : (
      <EmptyState icon="notebook-outline" title={t('timeline.empty')} text={t('timeline.emptyHint')}>
        <Button
          icon="plus"
          label={t('today.logSymptom')}
          onPress={() => navigation.navigate('SymptomEditor')}
          testID="timeline.add"
        />
      </EmptyState>
    );
  const activeFilter = filterText ? (
    <Column style={styles.tools}>
      <Banner text={filterText} testID="timeline.activeFilter">
        <Button
          compact
          look="secondary"
          label={t('timeline.showAll')}
          onPress={() => setFilter(NO_FILTER)}
          testID="timeline.showAll"
        />
      </Banner>
    </Column>
  ) : null;
  const filterButton = {
    look: 'secondary',
    icon: 'filter-variant',
    label: t('timeline.filter'),
    onPress: () => setIsChoosing(true),
    testID: 'timeline.filter',
  };

  return (
    <Screen isTab title={t('tab.timeline')} scrolls={false}>
      <Row style={styles.tools}>
        <Column grow>
          <TextBox
            label={t('timeline.search')}
            placeholder={t('timeline.search')}
            value={search}
            onChange={setSearch}
            inputMode="search"
            autoCorrect={false}
            testID="timeline.search"
          />
        </Column>
        {scale > 1.3 ? <IconButton {...filterButton} /> : <Button {...filterButton} />}
      </Row>
      {entries && (
        <FlatList
          data={entries}
          renderItem={({item, index}) => <TimelineRow entry={item} heading={headingAt(index)} />}
          ListHeaderComponent={activeFilter}
          ListEmptyComponent={empty}
          onEndReached={readMore}
          onEndReachedThreshold={1.5}
          initialNumToRender={8}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          testID="timeline.list"
        />
      )}
      {isChoosing && <FilterSheet filter={filter} onApply={apply} onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  tools: {paddingHorizontal: space.l, paddingTop: 2, paddingBottom: space.m},
}));
