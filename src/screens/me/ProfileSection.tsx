import without from 'lodash/without';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { LIMITS } from '#domain/limits';
import { DEFAULT_PROFILE } from '#domain/profile';
import { AGE_BANDS, GENDERS, STYLES } from '#domain/vocabulary';
import { optionsOf, Select, TextField, type Option } from '../../components/ui';
import { useWords } from '../../utils/strings';
import type { MeValues } from './formValues';
import { FieldRow, Section } from './Section';
import { StationField } from './StationField';

export function ProfileSection({ control }: { control: Control<MeValues> }): ReactElement {
  const { t } = useWords();
  const nickname = useController({ control, name: 'nickname' }).field;
  const gender = useController({ control, name: 'gender' }).field;
  const ageBand = useController({ control, name: 'ageBand' }).field;
  const style = useController({ control, name: 'preferredStyle' }).field;
  const station = useController({ control, name: 'station' }).field;
  // A profile starts with a value in every field, which nobody has chosen.
  const notSet = <Value,>(value: Value, detail?: string): Option<Value> => ({ value, label: t('me.notSet'), detail });
  const genders = [
    notSet(DEFAULT_PROFILE.gender),
    ...optionsOf(without(GENDERS, DEFAULT_PROFILE.gender), (value) => t(`common.gender.${value}`)),
  ];
  const ageBands = [notSet(DEFAULT_PROFILE.ageBand), ...optionsOf(AGE_BANDS, (band) => t(`common.ageBand.${band}`))];
  const styles = [
    notSet(DEFAULT_PROFILE.preferredStyle, t('me.otherStyle')),
    ...optionsOf(without(STYLES, DEFAULT_PROFILE.preferredStyle), (value) => t(`common.style.${value}`)),
  ];
  return (
    <Section title={t('me.profile')} hint={t('me.profileHint')}>
      <TextField
        label={t('me.nickname')}
        autoComplete="nickname"
        maxLength={LIMITS.nicknameLength}
        value={nickname.value}
        onChangeText={nickname.onChange}
      />
      <FieldRow shares={[1, 1]}>
        <Select label={t('me.gender')} options={genders} value={gender.value} onChange={gender.onChange} />
        <Select label={t('me.ageBand')} options={ageBands} value={ageBand.value} onChange={ageBand.onChange} />
      </FieldRow>
      <Select label={t('me.style')} options={styles} value={style.value} onChange={style.onChange} />
      <StationField value={station.value} onChange={station.onChange} />
    </Section>
  );
}
