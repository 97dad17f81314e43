import type { ReactElement } from 'react';
import { Dial } from '../../../components/chart/Dial';
import { ExactCut } from '../../../components/chart/ExactCut';
import { Head, HeadFinish, HeadZone } from '../../../components/chart/HeadDiagram';
import { ZoneSlider } from '../../../components/chart/ZoneSlider';
import { Card, Text } from '../../../components/ui';
import { selectZoneLook, zonePreviewed } from '../../../store/charts/draftSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { ZONES, type Finish, type Zone } from '../../../utils/chart/specifics';
import { useWords } from '../../../utils/strings';
import { SpecificsSection } from './SpecificsSection';
import { useDraftField } from './useDraftField';

function DraftDial(): ReactElement {
  const [amount, setAmount] = useDraftField('dial');
  return <Dial amount={amount} onCommit={setAmount} />;
}

function DraftSlider({ zone }: { zone: Zone }): ReactElement {
  const dispatch = useAppDispatch();
  const [amount, setAmount] = useDraftField(zone);
  const [cut, setCut] = useDraftField(`${zone}Cut`);
  if (cut) return <ExactCut zone={zone} amount={amount} cut={cut} onClear={() => setCut(null)} />;
  return (
    <ZoneSlider
      zone={zone}
      amount={amount}
      onCommit={setAmount}
      onPreview={(next) => dispatch(zonePreviewed(next === null ? null : { zone, amount: next }))}
    />
  );
}

function DraftZone({ zone }: { zone: Zone }): ReactElement {
  return <HeadZone zone={zone} look={useAppSelector((state) => selectZoneLook(state, zone))} />;
}

function DraftFinish({ finish }: { finish: Finish }): ReactElement {
  return <HeadFinish finish={finish} choice={useDraftField(finish)[0]} />;
}

function DraftHead({ height }: { height: number }): ReactElement {
  return (
    <Head
      width="100%"
      height={height}
      isLabelled
      zone={(zone) => <DraftZone key={zone} zone={zone} />}
      finish={(finish) => <DraftFinish key={finish} finish={finish} />}
    />
  );
}

export function DialSection(): ReactElement {
  return (
    <Card>
      <Text variant="heading" role="heading">
        {useWords().t('charts.editor.dialHeading')}
      </Text>
      <DraftDial />
    </Card>
  );
}

export function ZonesSection(): ReactElement {
  return (
    <>
      <Card>
        <Text variant="heading" role="heading">
          {useWords().t('charts.editor.zonesHeading')}
        </Text>
        <DraftHead height={176} />
        {ZONES.map((zone) => (
          <DraftSlider key={zone} zone={zone} />
        ))}
      </Card>
      <SpecificsSection diagram={<DraftHead height={150} />} />
    </>
  );
}
