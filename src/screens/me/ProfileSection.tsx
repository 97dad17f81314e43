import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { LIMITS } from '#domain/limits';
import { AGE_BANDS, GENDERS, STYLES } from '#domain/vocabulary';
import { optionsOf, Select, TextField } from '../../components/ui';
import { strings } from '../../utils/strings';
import type { MeValues } from './formValues';
import { FieldRow, Section } from './Section';
import { StationField } from './StationField';

const words = strings.me;

const GENDER_OPTIONS = optionsOf(GENDERS, strings.common.gender);
const AGE_OPTIONS = [{ value: null, label: words.notSet }, ...optionsOf(AGE_BANDS, strings.common.ageBand)];
const STYLE_OPTIONS = optionsOf(STYLES, strings.common.style);

export function ProfileSection({ control }: { control: Control<MeValues> }): ReactElement {
  const nickname = useController({ control, name: 'nickname' }).field;
  const gender = useController({ control, name: 'gender' }).field;
  const ageBand = useController({ control, name: 'ageBand' }).field;
  const style = useController({ control, name: 'preferredStyle' }).field;
  const station = useController({ control, name: 'station' }).field;
  return (
    <Section title={words.profile} hint={words.profileHint}>
      <TextField
        label={words.nickname}
        autoComplete="nickname"
        maxLength={LIMITS.nicknameLength}
        value={nickname.value}
        onChangeText={nickname.onChange}
      />
      <FieldRow shares={[1, 1]}>
        <Select label={words.gender} options={GENDER_OPTIONS} value={gender.value} onChange={gender.onChange} />
        <Select label={words.ageBand} options={AGE_OPTIONS} value={ageBand.value} onChange={ageBand.onChange} />
      </FieldRow>
      <Select label={words.style} options={STYLE_OPTIONS} value={style.value} onChange={style.onChange} />
      <StationField value={station.value} onChange={station.onChange} />
    </Section>
  );
}
