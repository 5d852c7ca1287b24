import { Fragment, type ReactElement } from 'react';
import type { Reading } from '../../hooks/shared/useRead';
import { SectionTitle } from '../shared/SectionTitle';
import { Text } from '../shared/Text';
import { TextButton } from '../shared/TextButton';
import { NoData } from './NoData';

const MOST_SHOWN = 3;

interface Props<Item> {
  title: string;
  reading: Reading<Item[]>;
  whenEmpty: string;
  renderItem: (item: Item) => ReactElement;
  onSeeAll: () => void;
}

/** A section with the first few records of a list, and a way to the rest. */
export function ShortList<Item extends { id: string }>({
  title,
  reading,
  whenEmpty,
  renderItem,
  onSeeAll,
}: Props<Item>): ReactElement {
  const { data: items, failure } = reading;
  const hasMore = items && items.length > MOST_SHOWN;
  return (
    <>
      <SectionTitle
        title={title}
        end={
          hasMore && (
            <TextButton label="See all" spokenLabel={`See all: ${title}`} onPress={onSeeAll} />
          )
        }
      />
      {!items && <NoData compact failure={failure} />}
      {items?.length === 0 && <Text variant="detail">{whenEmpty}</Text>}
      {items?.slice(0, MOST_SHOWN).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
    </>
  );
}
