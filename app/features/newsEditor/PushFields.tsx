import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TOPICS} from '../../notifications/pushTopics';
import {ChipField} from '../../ui/forms/ChipField';
import {SwitchField} from '../../ui/forms/SwitchField';
import type {NewsForm} from './newsForm';

export function PushFields({form: {control}}: {form: NewsForm}) {
  const {t} = useTranslation();
  const sendsPush = useWatch({control, name: 'sendsPush'});

  return (
    <>
      <SwitchField
        control={control}
        name="sendsPush"
        label={t('newsEditor.push.label')}
        hint={t('newsEditor.push.hint')}
      />
      {sendsPush && (
        <ChipField
          control={control}
          name="pushTopic"
          label={t('newsEditor.push.topic')}
          options={TOPICS.map(({topic, icon}) => ({
            value: topic,
            label: t(`notifications.channels.${topic}`),
            icon,
          }))}
        />
      )}
    </>
  );
}
