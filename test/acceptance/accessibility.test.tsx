import {
  isHiddenFromAccessibility,
  screen
} from '@testing-library/react-native';
import { openTab, pressButton, selectOption } from '../support/actions';
import { buildEntry } from '../support/factories';
import { renderApp } from '../support/render-app';

/** Text with no Latin letters, except in names that are never translated. */
const UKRAINIAN_TEXT =
  /^([^A-Za-z]|English|CSV|Chalkset|Strong|Hevy|FitNotes)+$/;
const CONTROL_ROLE = /^(button|radio|switch|tab)$/;

const entries = [
  buildEntry({ exercise: 'Жим', createdAt: '2026-06-10T10:00' })
];

/** Returns each pressable element and text field that a screen reader can focus. */
function getControls() {
  return screen.UNSAFE_root.findAll(
    element =>
      typeof element.type === 'string' &&
      (element.type === 'TextInput' ||
        (element.props.onClick && element.props.accessible)) &&
      !isHiddenFromAccessibility(element)
  );
}

test.each([
  ['1RM', () => openTab('1ПМ')],
  ['Plates', () => openTab('Диски')],
  [
    'Plates in reverse mode',
    async () => {
      await openTab('Диски');
      await selectOption('За дисками');
    }
  ],
  [
    'the plate inventory',
    async () => {
      await openTab('Диски');
      await pressButton(/^Ваші диски/);
    }
  ],
  ['Warm-up', () => openTab('Розминка')],
  ['Log', () => openTab('Журнал')],
  [
    'the entry editor',
    async () => {
      await openTab('Журнал');
      await pressButton(/^Жим, /);
    }
  ],
  [
    'the exercise list',
    async () => {
      await openTab('Журнал');
      await selectOption('Вправи');
    }
  ],
  [
    'the progress screen',
    async () => {
      await openTab('Журнал');
      await selectOption('Вправи');
      await pressButton(/^Жим, /);
    }
  ],
  ['Settings', () => openTab('Налаштування')]
])(
  'every control of %s has a role and a Ukrainian label',
  async (_title, openScreen) => {
    await renderApp({ settings: { language: 'uk' }, entries });

    await openScreen();

    const controls = getControls();
    const validControls = [
      ...screen.queryAllByRole(CONTROL_ROLE, { name: UKRAINIAN_TEXT }),
      ...screen
        .queryAllByLabelText(UKRAINIAN_TEXT)
        .filter(({ type }) => type === 'TextInput')
    ];
    const invalidControlLabels = controls
      .filter(control => !validControls.includes(control))
      .map(
        ({ props }) =>
          props['aria-label'] ?? props.accessibilityLabel ?? 'no label'
      );
    expect(controls.length).toBeGreaterThan(0);
    expect(invalidControlLabels).toEqual([]);
  }
);
