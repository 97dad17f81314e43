import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { LIMITS } from '#domain/limits';
import { AGE_BANDS, GENDERS, STYLES } from '#domain/vocabulary';
import { optionsOf, Select, TextField } from '../../components/ui';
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
  const genders = optionsOf(GENDERS, (value) => t(`common.gender.${value}`));
  const ageBands = [
    { value: null, label: t('me.notSet') },
    ...optionsOf(AGE_BANDS, (band) => t(`common.ageBand.${band}`)),
  ];
  const styles = optionsOf(STYLES, (value) => t(`common.style.${value}`));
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
