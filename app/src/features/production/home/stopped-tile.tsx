import { msg } from '@erp/domain/core/text';
import Factory from 'lucide-react-native/icons/factory';
import { useRead } from '../../../data/use-read';
import { useGo } from '../../../kit/use-go';
import { Tile } from '../../../ui/tile';
import { productionRoutes } from '../routes';
import { titleOf } from '../title-of';

const ofAll = msg('{stopped} trên {total}', '{stopped} of {total}');

export default function StoppedTile() {
  const counts = useRead('productionLines/stoppedCount', {}).data;
  return (
    <Tile
      label={titleOf('productionLines/stoppedCount')}
      icon={Factory}
      figure={counts && (counts.total ? ofAll(counts) : '0')}
      tone={counts?.stopped ? 'bad' : undefined}
      {...useGo().to(productionRoutes.board())}
    />
  );
}
