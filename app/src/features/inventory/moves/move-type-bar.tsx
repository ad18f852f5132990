import { keysOf } from '@erp/domain/core/collections';
import type { MoveType } from '@erp/domain/inventory/stock';
import { Icon } from '../../../ui/icon';
import { Columns } from '../../../ui/layout';
import { radius, size, space, themed } from '../../../ui/theme';
import { Touchable, type Press } from '../../../ui/touchable';
import { Txt } from '../../../ui/txt';
import { moveIcons, moveVerbs } from './move-types';

const useStyles = themed((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.mainAction,
    paddingVertical: space(2),
    borderRadius: radius.group,
    backgroundColor: colors.accentSoft,
  },
  chosen: { backgroundColor: colors.accent },
}));

/** The four things that can be done with stock, side by side. */
export function MoveTypeBar({ chosen, pressOf }: { chosen?: MoveType; pressOf: (type: MoveType) => Press }) {
  const styles = useStyles();
  return (
    <Columns least={64} gap={2}>
      {keysOf(moveVerbs).map((type) => {
        const ink = type === chosen ? 'onAccent' : 'accent';
        const asChoice = chosen && ({ role: 'radio', 'aria-checked': type === chosen } as const);
        return (
          <Touchable
            key={type}
            fades
            {...asChoice}
            {...pressOf(type)}
            style={[styles.button, type === chosen && styles.chosen]}
          >
            <Icon glyph={moveIcons[type]} color={ink} />
            <Txt kind="label" color={ink} align="center">
              {moveVerbs[type]}
            </Txt>
          </Touchable>
        );
      })}
    </Columns>
  );
}
