import { formatAddress, getTextError, MAX_ADDRESS_LENGTH } from '@naranhi/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { listNeighborhoods, searchAddresses } from '@/services/addressService';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Heading } from '../Heading';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { AddressCandidates } from './AddressCandidates';

// A digit that is not part of a road name such as 초전북로62번길.
const BUILDING_NUMBER_PATTERN = /\d(?![\d.·]*[가-힣]*[로길])/;

function getLengthError(text) {
  return getTextError(text, { maxLength: MAX_ADDRESS_LENGTH, isRequired: false });
}

function SearchStep({ text, onChangeText, onSelect }) {
  const { t } = useTranslation();
  const searchText = useDebouncedValue(text.trim());
  const isSearchable = searchText.length >= 2 && !getLengthError(searchText);
  const query = useQuery({
    queryKey: ['addresses', searchText],
    queryFn: () => searchAddresses(searchText),
    enabled: isSearchable,
  });

  return (
    <>
      <TextField
        autoFocus
        icon="search"
        autoComplete="street-address"
        label={t('address.searchLabel')}
        placeholder={t('address.searchPlaceholder')}
        hint={t('address.searchHint')}
        errorCode={getLengthError(text)}
        value={text}
        onChange={onChangeText}
      />
      {isSearchable && (
        <AddressCandidates query={query} getTitle={({ address }) => address} onSelect={onSelect} />
      )}
    </>
  );
}

function NeighborhoodStep({ candidate: { regionCode, address }, onSelect }) {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['addresses', address, regionCode],
    queryFn: () => listNeighborhoods({ regionCode, query: address }),
  });
  return (
    <>
      <Heading title={t('address.neighborhoodQuestion')} description={address} />
      <AddressCandidates
        query={query}
        getTitle={({ neighborhood }) => neighborhood}
        onSelect={onSelect}
      />
    </>
  );
}

/** Searches, then asks for the neighborhood and the street line if the text lacks them. */
export function AddressSheet({ isVisible, initialQuery, onSelect, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialQuery);
  const [candidate, setCandidate] = useState(null);
  const [streetLine, setStreetLine] = useState('');
  const [streetLineError, setStreetLineError] = useState(null);

  function selectCandidate(newCandidate) {
    const isComplete =
      newCandidate.neighborhood && BUILDING_NUMBER_PATTERN.test(newCandidate.streetLine);
    if (isComplete) onSelect(newCandidate);
    setCandidate(isComplete ? null : newCandidate);
    setStreetLine(newCandidate.streetLine);
  }

  function submitStreetLine() {
    const address = formatAddress({ ...candidate, streetLine: streetLine.trim() });
    const errorCode = streetLine.trim() ? getLengthError(address) : 'required';
    setStreetLineError(errorCode);
    if (!errorCode) onSelect({ ...candidate, address });
  }

  const footer = candidate && (
    <>
      {candidate.neighborhood && <Button label={t('address.confirm')} onPress={submitStreetLine} />}
      <Button variant="text" label={t('address.searchAgain')} onPress={() => setCandidate(null)} />
    </>
  );

  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      title={t('address.find')}
      footer={footer}
      onClose={onClose}
    >
      {!candidate && <SearchStep text={text} onChangeText={setText} onSelect={selectCandidate} />}
      {candidate && !candidate.neighborhood && (
        <NeighborhoodStep candidate={candidate} onSelect={selectCandidate} />
      )}
      {candidate?.neighborhood && (
        <>
          <Notice
            tone="purple"
            icon="location"
            title={formatAddress({ ...candidate, streetLine: '' })}
          />
          <TextField
            autoFocus
            icon="home-outline"
            label={t('address.streetLineLabel')}
            placeholder={t('address.streetLinePlaceholder')}
            errorCode={streetLineError}
            value={streetLine}
            onChange={setStreetLine}
            onSubmitEditing={submitStreetLine}
          />
        </>
      )}
    </Sheet>
  );
}
