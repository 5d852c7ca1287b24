import type { Colleague } from '@dutylane/domain/team/member';
import { can, ROLE_NAMES } from '@dutylane/domain/team/permissions';
import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import { RecordList, section } from '../../components/frames/RecordList';
import { TabScreen } from '../../components/frames/TabScreen';
import { ActionTiles } from '../../components/shared/ActionTiles';
import { AddButton } from '../../components/shared/AddButton';
import { NOTHING_FOUND } from '../../components/shared/EmptyState';
import { IconButton } from '../../components/shared/IconButton';
import { Notice } from '../../components/shared/Notice';
import { RecordCard } from '../../components/shared/RecordCard';
import { SearchBox } from '../../components/shared/SearchBox';
import { memberStatuses, ROLE_ICONS } from '../../components/team/looks';
import { useMembership } from '../../context/membership';
import { useDial } from '../../hooks/shared/useDial';
import { useRead } from '../../hooks/shared/useRead';
import { SEARCH_FROM, useSearch } from '../../hooks/shared/useSearch';
import { useStack } from '../../navigation/routes';
import * as teamApi from '../../services/team';

function describe({ role, phone }: Colleague): string {
  return [ROLE_NAMES[role], phone.replaceAll(' ', '\u00a0')].filter(Boolean).join(' · ');
}

export function TeamScreen(): ReactElement {
  const navigation = useStack();
  const isAdmin = can(useMembership().member, 'team.manage');
  const dial = useDial();
  const reading = useRead(teamApi.members);
  const members = reading.data?.items ?? [];
  const { query, setQuery, found } = useSearch(
    members,
    (member) => `${member.displayName} ${ROLE_NAMES[member.role]} ${member.phone}`,
  );
  const addMember = (): void => navigation.navigate('MemberEditor', {});

  function renderMember(member: Colleague): ReactElement {
    const { uid, displayName, phone, role, active } = member;
    return (
      <RecordCard
        icon={ROLE_ICONS[role]}
        tone={active ? 'info' : 'neutral'}
        title={displayName}
        detail={describe(member)}
        statuses={memberStatuses(member)}
        end={
          !isAdmin && phone ? (
            <IconButton label={`Call ${displayName}`} icon="call" onPress={() => dial(phone)} />
          ) : undefined
        }
        onPress={isAdmin ? () => navigation.navigate('Member', { uid }) : undefined}
      />
    );
  }

  const header = (
    <>
      <ActionTiles
        tiles={[
          isAdmin && {
            label: 'Invites',
            icon: 'mail',
            onPress: () => navigation.navigate('Invites'),
          },
          isAdmin && {
            label: 'Import members',
            icon: 'document-attach',
            onPress: () => navigation.navigate('Import', { kind: 'members' }),
          },
        ]}
      />
      {members.length === 1 && (
        <Notice
          icon="person-add"
          text="No drivers yet. Add them by name, or invite them."
          onPress={addMember}
        />
      )}
      {members.length >= SEARCH_FROM && (
        <SearchBox placeholder="Name, role or phone" value={query} onChange={setQuery} />
      )}
    </>
  );

  const activeCount = members.filter((member) => member.active).length;
  return (
    <TabScreen
      title="Team"
      subtitle={reading.data ? countOf(activeCount, 'member') : 'Members and roles'}
    >
      <RecordList
        reading={reading}
        header={header}
        items={[
          ...found.filter((member) => member.active),
          ...section(
            'No longer active',
            found.filter((member) => !member.active),
          ),
        ]}
        keyOf={(member) => member.uid}
        renderItem={renderMember}
        empty={NOTHING_FOUND}
      />
      {isAdmin && <AddButton label="Add member" onPress={addMember} />}
    </TabScreen>
  );
}
