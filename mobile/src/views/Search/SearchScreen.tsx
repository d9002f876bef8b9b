import { MAX_NAME_LENGTH } from '@throughline/domain/limits';
import { type ReactNode, useState } from 'react';
import { SearchInput, Stack } from '../../components/Common';
import { BackButton, HeaderBar, Screen } from '../../components/Layout';
import { SearchResults } from '../../components/Search/SearchResults';

/** A single character matches nearly every record. */
const MIN_QUERY_LENGTH = 2;

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <Screen
      avoidsKeyboard
      header={
        <HeaderBar>
          <BackButton />
          <Stack grow style={{ paddingVertical: 8, paddingRight: 12 }}>
            <SearchInput
              label="Search"
              value={text}
              onChangeText={setText}
              fillColor="surface"
              maxLength={MAX_NAME_LENGTH}
              autoCapitalize="none"
              autoFocus
            />
          </Stack>
        </HeaderBar>
      }
    >
      <SearchResults query={query.length >= MIN_QUERY_LENGTH ? query : ''} />
    </Screen>
  );
}
