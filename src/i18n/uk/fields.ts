import type { Messages } from '@/i18n/en';

export const fields: Messages['fields'] = {
  weight: 'Вага',
  reps: 'Повторення',
  exercise: 'Вправа',
  exercisePlaceholder: 'Необов’язково',
  newExercise: 'Нова вправа',
  decrease: label => `Зменшити: ${label.toLowerCase()}`,
  increase: label => `Збільшити: ${label.toLowerCase()}`,
  clear: label => `Очистити: ${label.toLowerCase()}`,
  weightErrors: {
    notANumber: 'Введіть додатне число, наприклад 62,5',
    tooManyDecimals: 'Не більше двох знаків після коми, без роздільника тисяч',
    notPositive: 'Вага має бути більшою за 0'
  },
  weightAboveMaximum: maximum => `Максимум — ${maximum}`,
  repsErrors: {
    notAnInteger: 'Введіть ціле число від 1 до 12',
    notPositive: 'Потрібне щонайменше 1 повторення',
    aboveMaximum: 'Розрахунок обмежено 12 повтореннями'
  }
};
