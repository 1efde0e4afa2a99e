import {Banner, Column, makeStyles, Screen, Text, useWording} from '../controls';
import {useArticles} from './useArticles';

export function ArticleScreen({route}) {
  const styles = useStyles();
  const {t} = useWording();
  const article = useArticles()?.[route.params.code];
  if (!article) return null;
  return (
    <Screen title={article.title} testID="article.screen">
      {article.sections.map(({heading, paragraphs}) => (
        <Column key={heading} style={styles.section}>
          <Text role="heading" aria-level={2} size="button">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} style={styles.paragraph}>
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
      <Banner text={t('info.general')} />
    </Screen>
  );
}

const useStyles = makeStyles(({font, space}) => ({
  section: {padding: space.s},
  paragraph: {lineHeight: Math.round(font('body').fontSize * 1.5)},
}));
