import type {ContentLink, NewsItem} from '@townbell/domain/content/news';
import {useTranslation} from 'react-i18next';

import {useNow} from '../../services/device/useNow';
import {Banner} from '../../ui/Banner';
import {useFormatter} from '../../ui/format/useFormatter';
import {LinkedText} from '../../ui/links/LinkedText';
import {Panel} from '../../ui/Panel';
import {SectionHeader} from '../../ui/SectionHeader';
import {Stack} from '../../ui/Stack';
import {ContentRow} from '../content/ContentRow';

interface NewsBodyProps {
  article: Pick<NewsItem, 'body' | 'links' | 'warningExpiresAt'>;
  /** Without it, as in a preview, the link buttons are not pressable. */
  onLinkPress?: (link: ContentLink) => void;
}

function WarningNotice({expiresAt}: {expiresAt: string}) {
  const {t} = useTranslation();
  const time = useFormatter().formatDateTime(expiresAt);
  const now = useNow();

  if (new Date(expiresAt) <= now)
    return <Banner message={t('news.warningExpiredAt', {time})} />;
  return (
    <Banner
      tone="danger"
      icon="warning"
      message={t('news.warningUntil', {time})}
    />
  );
}

/** A news item below its image, title and date. */
export function NewsBody({article, onLinkPress}: NewsBodyProps) {
  const {t} = useTranslation();

  return (
    <Stack>
      {article.warningExpiresAt ? (
        <WarningNotice expiresAt={article.warningExpiresAt} />
      ) : null}
      <Panel>
        <LinkedText text={article.body} />
      </Panel>
      {article.links.length > 0 && <SectionHeader title={t('news.links')} />}
      {article.links.map((link, index) => (
        <ContentRow
          key={index}
          type={link.targetType}
          id={link.targetId}
          showsType
          onPress={onLinkPress && (() => onLinkPress(link))}
        />
      ))}
    </Stack>
  );
}
