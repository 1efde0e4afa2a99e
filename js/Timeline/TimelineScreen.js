import {useMemo, useState} from 'react';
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
  useWording,
} from '../controls';
import {joinFilled} from '../utilities/text';
import {isFiltered, NO_FILTER} from './filters';
import {FilterSheet} from './Partials/FilterSheet';
import {TimelineList} from './Partials/TimelineList';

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
  const {t} = wording;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [isChoosing, setIsChoosing] = useState(false);
  const wanted = useMemo(() => ({...filter, search: search.trim()}), [filter, search]);
  const filterText = filterInWords(filter, wording);

  function apply(chosen) {
    setFilter(chosen);
    setIsChoosing(false);
  }

  const empty = shown =>
    isFiltered(shown) ? (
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
      <TimelineList filter={wanted} header={activeFilter} empty={empty} />
      {isChoosing && <FilterSheet filter={filter} onApply={apply} onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  tools: {paddingHorizontal: space.l, paddingTop: 2, paddingBottom: space.m},
}));
