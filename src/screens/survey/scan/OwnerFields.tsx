import type { ReactElement } from 'react';
import { LIMITS } from '#domain/limits';
import { CHILD_AGE_BANDS } from '#domain/vocabulary';
import { Button, optionsOf, Select, TextField } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { childForgotten, selectChildren, type Child } from '../../../store/visits/childrenSlice';
import { useWords } from '../../../utils/strings';
import { OwnerChoice, type Owner } from './OwnerChoice';

interface OwnerFieldsProps {
  owner: Owner;
  /** The ticket could not be sent without it. */
  ageAsked: boolean;
  disabled: boolean;
  onChange(owner: Owner): void;
}

export function OwnerFields({ owner, ageAsked, disabled, onChange }: OwnerFieldsProps): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const known = useAppSelector(selectChildren);
  const childNamed = (text: string): Child | undefined => known.find(({ nickname }) => nickname === text.trim());
  const child = childNamed(owner.nickname);
  const change = (changes: Partial<Owner>): void => onChange({ ...owner, ...changes });

  function forget(forgotten: Child): void {
    dispatch(childForgotten(forgotten));
    change({ nickname: '' });
  }

  return (
    <>
      <OwnerChoice forChild={owner.forChild} known={known} child={child} disabled={disabled} onChange={change} />
      {owner.forChild && (
        <>
          <Select
            label={t('survey.scan.childAge')}
            options={optionsOf(CHILD_AGE_BANDS, (band) => t(`common.ageBand.${band}`))}
            value={owner.ageBand}
            disabled={disabled}
            onChange={(ageBand) => change({ ageBand })}
            error={ageAsked && !owner.ageBand ? t('survey.scan.chooseAge') : undefined}
          />
          <TextField
            label={t('survey.child.nickname')}
            hint={t('survey.child.hint')}
            autoComplete="off"
            autoCorrect={false}
            maxLength={LIMITS.nicknameLength}
            readOnly={disabled}
            value={owner.nickname}
            onChangeText={(nickname) =>
              change({ nickname, ageBand: owner.ageBand ?? childNamed(nickname)?.ageBand ?? null })
            }
          />
          {child && (
            <Button kind="danger" label={t('survey.child.forget')} disabled={disabled} onPress={() => forget(child)} />
          )}
        </>
      )}
    </>
  );
}
