import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, SCREEN_MARGIN } from '@/constants/layout';
import { normalizeSearchText, splitSearchTerms } from '@/domain/text/normalizeSearchText';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListGroupItem } from './ListGroup';
import { ListRow } from './ListRow';
import { useListProps } from './Screen';
import { SearchField } from './SearchField';

/** Up to this many options fit a sheet of their own height; more get a search field and a virtualised list. */
const MAX_SHORT_LIST_LENGTH = 7;

interface OptionListProps {
  options: readonly Choice<string>[];
  /** Makes the options checkboxes. */
  checkedValues?: readonly string[];
  onPressOption(value: string): void;
}

function OptionRow({ index, options, checkedValues, onPressOption }: OptionListProps & { index: number }) {
  const { value, label, description, icon } = options[index] as Choice<string>;
  const isChecked = checkedValues?.includes(value);
  const checkIcon = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isChecked ? 'accentText' : 'textSecondary'}
    />
  );
  return (
    <ListGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
      <ListRow
        role={checkedValues ? 'checkbox' : 'button'}
        aria-checked={isChecked}
        title={label}
        subtitle={description}
        icon={icon}
        trailing={checkedValues ? checkIcon : null}
        onPress={() => onPressOption(value)}
      />
    </ListGroupItem>
  );
}

function SearchableOptionList({ options, ...rowProps }: OptionListProps) {
  const listProps = useListProps('stack');
  const [query, setQuery] = useState('');
  const matches = useMemo(() => {
    const terms = splitSearchTerms(query);
    return options.filter(({ label }) => terms.every((term) => normalizeSearchText(label).includes(term)));
  }, [options, query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('common.options.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        {...listProps}
        data={matches}
        keyExtractor={({ value }) => value}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ index }) => <OptionRow index={index} options={matches} {...rowProps} />}
        ListEmptyComponent={
          <EmptyState isCompact icon="search-outline" title={t('common.options.noMatch')} />
        }
      />
    </>
  );
}

interface OptionSheetProps extends OptionListProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

/** A sheet that offers any number of options, for one choice or for several. */
export function OptionSheet({ isOpen, title, onClose, ...listProps }: OptionSheetProps) {
  const isLong = listProps.options.length > MAX_SHORT_LIST_LENGTH;
  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      isFullHeight={isLong}
      onClose={onClose}
      footer={listProps.checkedValues && <Button label={t('common.done')} onPress={onClose} />}
    >
      {isLong ? (
        <SearchableOptionList {...listProps} />
      ) : (
        <View>
          {listProps.options.map(({ value }, index) => (
            <OptionRow key={value} index={index} {...listProps} />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP } });
