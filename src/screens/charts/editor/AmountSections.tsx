import type { ReactElement } from 'react';
import { stepOf, ZONES, type Zone } from '#domain/chart';
import { Dial } from '../../../components/chart/Dial';
import { Head, HeadZone } from '../../../components/chart/HeadDiagram';
import { ZoneSlider } from '../../../components/chart/ZoneSlider';
import { Card, Text } from '../../../components/ui';
import { selectDraftContent } from '../../../store/charts/draftSlice';
import { useAppSelector } from '../../../store/hooks';
import { strings } from '../../../utils/strings';
import { useDraftField } from './useDraftField';

function DraftDial(): ReactElement {
  const [amount, setAmount] = useDraftField('dial');
  return <Dial amount={amount} onCommit={setAmount} />;
}

function DraftSlider({ zone }: { zone: Zone }): ReactElement {
  const [amount, setAmount] = useDraftField(zone);
  return <ZoneSlider zone={zone} amount={amount} onCommit={setAmount} />;
}

function DraftZone({ zone }: { zone: Zone }): ReactElement {
  return <HeadZone zone={zone} step={useAppSelector((state) => stepOf(selectDraftContent(state)[zone]))} />;
}

export function DialSection(): ReactElement {
  return (
    <Card>
      <Text variant="heading" role="heading">
        {strings.charts.editor.dialHeading}
      </Text>
      <DraftDial />
    </Card>
  );
}

export function ZonesSection(): ReactElement {
  return (
    <Card>
      <Text variant="heading" role="heading">
        {strings.charts.editor.zonesHeading}
      </Text>
      <Head width="100%" height={176} isLabelled>
        {ZONES.map((zone) => (
          <DraftZone key={zone} zone={zone} />
        ))}
      </Head>
      {ZONES.map((zone) => (
        <DraftSlider key={zone} zone={zone} />
      ))}
    </Card>
  );
}
