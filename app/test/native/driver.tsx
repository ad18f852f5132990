import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Driver } from '../../../e2e/driver';
import { App } from '../../src/app';

configure({ asyncUtilTimeout: 60_000 });

const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });

const containing = (text) => new RegExp(text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));

async function last(describe, query) {
  const found = () => query().at(-1) ?? raise(new Error(`${describe} is not on the screen`));
  const shown = () => screen.queryAllByText(/./).map((text) => text.props.children);
  return waitFor(found, { onTimeout: (error) => new Error(`${error.message}, which shows: ${shown().join(' | ')}`) });
}

function controlAround(element) {
  if (!element) return [];
  const { role, accessibilityState } = element.props;
  if (typeof element.type !== 'string' || !/^(button|link|tab|radio|checkbox)$/.test(role))
    return controlAround(element.parent);
  return accessibilityState?.disabled ? [] : [element];
}

function raise(error) {
  throw error;
}

export function nativeDriver(phone): Driver {
  const open = () =>
    render(
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <App device={phone} />
      </SafeAreaInsetsContext>,
    );

  async function tap(label) {
    const named = () => [...screen.queryAllByLabelText(label), ...screen.queryAllByText(label)];
    fireEvent.press(await last(`"${label}"`, () => named().flatMap(controlAround)));
  }

  open();
  return {
    tap,
    async type(label, text) {
      fireEvent.changeText(
        await last(`The input "${label}"`, () =>
          screen.queryAllByLabelText(label).filter((element) => element.type === 'TextInput'),
        ),
        text,
      );
    },
    see: async (text) => void (await last(`"${text}"`, () => screen.queryAllByText(containing(text)))),
    notSee: (text) => waitFor(() => expect(screen.queryAllByText(containing(text)).length).toBe(0)),
    async scan(opener, code) {
      phone.surroundings.barcode = code;
      await tap(opener);
    },
    standAt: async (position) => void (phone.surroundings.position = { ...position, accuracyM: 10 }),
    async chooseFile(opener, name, text) {
      phone.surroundings.document = { name, contentType: 'application/octet-stream', bytes: Buffer.from(text) };
      await tap(opener);
    },
    setOffline: async (isOffline) => phone.setOffline(isOffline),
    async restart() {
      screen.unmount();
      open();
    },
  };
}
