import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import SearchField from '../../components/form/SearchField';
import QueueList from '../../components/moderation/QueueList';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { usePendingItemCount } from '../../hooks/moderation/usePendingItemCount';
import { SEARCH_DEBOUNCE_MS } from '../../config/search';
import type { ScreenProps } from '../../navigation/types';

type Segment = 'waiting' | 'handled';

const MAX_REPORT_NUMBER_DIGITS = 9;

export default function ModerationScreen({
  navigation,
}: ScreenProps<'Moderation'>) {
  const pendingCount = usePendingItemCount();
  const [segment, setSegment] = useState<Segment>('waiting');
  const [digits, setDigits] = useState('');
  const [searchedDigits] = useDebounce(digits, SEARCH_DEBOUNCE_MS);

  function handleSearchChange(text: string) {
    // A pasted link can hold other digits too.
    const numberText = text.match(/\/r\/(\d+)/)?.[1] ?? text;
    setDigits(numberText.replace(/\D/g, '').slice(0, MAX_REPORT_NUMBER_DIGITS));
  }

  return (
    <Screen>
      <ScreenHeader
        title="Moderation"
        actions={[
          {
            icon: 'account-lock-outline',
            label: 'Suspensions',
            onPress: () => navigation.navigate('Suspensions'),
          },
          {
            icon: 'history',
            label: 'Action log',
            onPress: () => navigation.navigate('ActionLog'),
          },
        ]}
      >
        <SegmentedControl<Segment>
          label="Queue"
          options={[
            {
              value: 'waiting',
              label: pendingCount > 0 ? `Waiting · ${pendingCount}` : 'Waiting',
            },
            { value: 'handled', label: 'Handled' },
          ]}
          value={segment}
          onChange={setSegment}
        />
        {segment === 'handled' && (
          <SearchField
            placeholder="Search by report number"
            inputMode="numeric"
            value={digits}
            onChangeText={handleSearchChange}
          />
        )}
      </ScreenHeader>
      {segment === 'waiting' && (
        <QueueList
          states={['pending']}
          emptyState={
            <EmptyState
              icon="shield-check-outline"
              title="Nothing is waiting"
              message="Reports and comments that neighbours flag will appear here."
            />
          }
        />
      )}
      {segment === 'handled' && (
        <QueueList
          states={['actioned', 'dismissed']}
          reportNumber={searchedDigits ? Number(searchedDigits) : undefined}
          emptyState={
            <EmptyState
              icon="archive-check-outline"
              title={searchedDigits ? 'No match' : 'Nothing handled yet'}
              message={
                searchedDigits
                  ? 'Nothing on that report has been handled. Check the number.'
                  : 'What moderators hide, dismiss or mark as a duplicate is kept here, so that the decision can be changed.'
              }
            />
          }
        />
      )}
    </Screen>
  );
}
