import {
  createSearchKey,
  getSearchTerms,
  matchesSearchTerms,
} from '@townbell/domain/search/searchText';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useLocalQuery} from '../../../services/query/useLocalQuery';
import {Chip} from '../../../ui/Chip';
import {ChipGroup} from '../../../ui/ChipGroup';
import {TextField} from '../../../ui/forms/TextField';
import {type ControlledFieldProps, useField} from '../../../ui/forms/useField';
import {Stack} from '../../../ui/Stack';
import {getCategoriesByFrequency} from './eventCategoryQueries';

const MAX_SUGGESTION_COUNT = 6;

/** Free text that suggests the categories in use, so that the residents' filter gets no near-duplicates. */
export function EventCategoryField<Values extends FieldValues, Output>(
  props: ControlledFieldProps<Values, Output>,
) {
  const {t} = useTranslation();
  const {value, onChange} = useField(props);
  const {data: categories = []} = useLocalQuery(
    ['categoriesByFrequency'],
    getCategoriesByFrequency,
  );
  const text = typeof value === 'string' ? value : '';
  const terms = getSearchTerms(text);
  const suggestions = categories
    .filter(
      category =>
        category !== text &&
        matchesSearchTerms(createSearchKey(category), terms),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Stack gap="sm">
      <TextField {...props} />
      {suggestions.length > 0 && (
        <ChipGroup accessibilityLabel={t('editors.events.suggestions')}>
          {suggestions.map(category => (
            <Chip
              key={category}
              role="button"
              label={category}
              onPress={() => onChange(category)}
            />
          ))}
        </ChipGroup>
      )}
    </Stack>
  );
}
