import type { Candidate, Candidates } from '@dutylane/domain/dispatch/cover';
import { ROLE_NAMES } from '@dutylane/domain/team/permissions';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDial } from '../../hooks/shared/useDial';
import { type Reading, useSaved } from '../../hooks/shared/useRead';
import { useSearch } from '../../hooks/shared/useSearch';
import * as teamApi from '../../services/team';
import { colors, layout, space, tones } from '../../theme';
import { RecordList, section } from '../frames/RecordList';
import { TimezoneNote } from '../schedule/TimezoneNote';
import { Card } from '../shared/Card';
import { NOTHING_FOUND } from '../shared/EmptyState';
import { OptionRow } from '../shared/OptionRow';
import { SearchBox } from '../shared/SearchBox';
import { Text } from '../shared/Text';
import { TextButton } from '../shared/TextButton';

/** Fewer people than this fit on a screen or two, and the best are at the top. */
const SEARCH_FROM = 20;

type Person = Candidate & { reasons?: string[] };

interface Props {
  reading: Reading<Candidates>;
  header: ReactNode;
  chosenUid: string | undefined;
  /** Tapping the chosen person again gives undefined. */
  onChoose: (uid: string | undefined) => void;
}

/** Who can stand in, best first, and under them who cannot and why. */
export function CandidateList({ reading, header, chosenUid, onChoose }: Props): ReactElement {
  const dial = useDial();
  const managers = useSaved(teamApi.members).data?.items.filter(({ role }) => role !== 'driver');
  const people: Person[] = reading.data
    ? [...reading.data.available, ...reading.data.unavailable]
    : [];
  const { query, setQuery, found } = useSearch(people, (person) => person.displayName);

  function renderPerson({
    uid,
    displayName,
    phone,
    onRule,
    hoursThatWeek,
    maxHoursPerWeek,
    reasons,
  }: Person): ReactElement {
    if (reasons) {
      return (
        <Card>
          <View accessible>
            <Text variant="strong" color={colors.secondary}>
              {displayName}
            </Text>
            <Text variant="detail">{reasons.join(' ')}</Text>
          </View>
        </Card>
      );
    }
    const isChosen = uid === chosenUid;
    const role = managers?.find((manager) => manager.uid === uid)?.role;
    const detail = [
      `${hoursThatWeek} of ${maxHoursPerWeek} h that week`,
      onRule && 'On this rule',
      role && ROLE_NAMES[role],
    ]
      .filter(Boolean)
      .join(' · ');
    return (
      <View style={[styles.candidate, isChosen && styles.chosen]}>
        <OptionRow
          label={displayName}
          detail={detail}
          checked={isChosen}
          onPress={() => onChoose(isChosen ? undefined : uid)}
        />
        {!!phone && (
          <TextButton
            label="Call"
            spokenLabel={`Call ${displayName}`}
            icon="call"
            color={colors.deep}
            onPress={() => dial(phone)}
          />
        )}
      </View>
    );
  }

  return (
    <RecordList
      reading={reading}
      items={[
        ...section(
          'Can take it',
          found.filter((person) => !person.reasons),
        ),
        ...section(
          'Cannot take it',
          found.filter((person) => person.reasons),
        ),
      ]}
      keyOf={(person) => person.uid}
      renderItem={renderPerson}
      header={
        <>
          {header}
          <TimezoneNote />
          {people.length >= SEARCH_FROM && (
            <SearchBox placeholder="Name" value={query} onChange={setQuery} />
          )}
        </>
      }
      empty={query ? NOTHING_FOUND : undefined}
    />
  );
}

const styles = StyleSheet.create({
  candidate: {
    ...layout.card,
    ...layout.row,
    paddingHorizontal: space.gap,
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: tones.info.tint },
});
