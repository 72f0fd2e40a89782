import type { Settings } from '@windlayer/domain';
import {
  settingsChanged,
  useAppDispatch,
  useAppSelector,
} from '@windlayer/state';

type SettingName = keyof Parameters<typeof settingsChanged>[0];

/** One stored setting and its setter. */
export function useSetting<Name extends SettingName>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => state.settings[name]),
    (value) => dispatch(settingsChanged({ [name]: value })),
  ];
}
