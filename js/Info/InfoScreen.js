import {Board, Card, List, Screen, useWording} from '../controls';
import {MedicalNotice} from './MedicalNotice';
import {useArticles} from './useArticles';

const ARTICLE_ICONS = {
  whatMsIs: 'brain',
  symptoms: 'human',
  fatigue: 'battery-low',
  heat: 'white-balance-sunny',
  contactDoctor: 'phone-outline',
  visit: 'clipboard-text-outline',
  nutrition: 'food-apple-outline',
};

export function InfoScreen({navigation}) {
  const {t} = useWording();
  const articles = useArticles();
  return (
    <Screen title={t('more.info')}>
      <Card
        icon="card-account-details-outline"
        title={t('codes.kind.emergencyInfo')}
        detail={t('emergency.hint')}
        onPress={() => navigation.navigate('Emergency')}
        testID="info.emergency"
      />
      {articles && (
        <>
          <Board title={t('info.articles')}>
            <List>
              {Object.entries(articles).map(([code, {title}]) => (
                <Card
                  key={code}
                  icon={ARTICLE_ICONS[code]}
                  title={title}
                  onPress={() => navigation.navigate('Article', {code})}
                  testID={`info.article.${code}`}
                />
              ))}
            </List>
          </Board>
          <MedicalNotice />
        </>
      )}
    </Screen>
  );
}
