import { screen } from '@testing-library/react-native';
import { getRowLabel, pressButton, selectOption } from '../../support/actions';
import { renderImportPreview } from '../../support/backup-actions';

const EXPORTS = [
  {
    title: 'Strong without a unit',
    lines: [
      'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
      '2026-02-10 19:00:00,"Upper",50m,"Bench Press ",1,184.99999999999997,4,0,0,"paused,\nwide grip","",9',
      '2026-02-10 19:00:00,"Upper",50m,"Bench Press",2,185.0,4,0,0,,,',
      '2026-02-10 19:00:00,"Upper",50m,"Push Up",1,0,12,0,0,,,',
      '2026-02-10 19:00:00,"Upper",50m,"Face Pull",1,40,15,0,0,,,'
    ],
    unit: 'lb',
    selectedOptions: ['lb'],
    skippedRowLabels: ['No weight, 1, Row 4', 'More than 12 reps, 1, Row 5'],
    entryCount: 2,
    volume: '1,480 lb'
  },
  {
    title: 'Strong with semicolons',
    lines: [
      '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"',
      '"4";"2026-02-12 20:10:00";"Спина";"2700";"Тяга";"W";"70";"6";"";"";"";"";""',
      '"4";"2026-02-12 20:10:00";"Спина";"2700";"Тяга";"Rest Timer";"";"";"";"";"90.0";"";""',
      '"4";"2026-02-12 20:10:00";"Спина";"2700";"Тяга";"F";"142.5";"3";"";"";"";"";""'
    ],
    skippedRowLabels: ['Not a set (no reps), 1, Row 3'],
    entryCount: 2,
    volume: '847.5 kg'
  },
  {
    title: 'Strong with a unit in each row',
    lines: [
      'Date,Workout Name,Exercise Name,Set Order,Weight,Weight Unit,Reps,RPE,Distance,Distance Unit,Seconds,Notes,Workout Notes,Workout Duration',
      '2026-02-14 09:30:00,Lower,Squat,1,250,lbs,4,,,,0,,,55m',
      '2026-02-14 09:30:00,Lower,Lunge,1,40,kg,8,,,,0,,,55m'
    ],
    skippedRowLabels: [],
    entryCount: 2,
    // 1,000 lb and 320 kg.
    volume: '773.6 kg'
  },
  {
    title: 'Hevy',
    lines: [
      '"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","weight_kg","reps","distance_km","duration_seconds","rpe"',
      '"Upper","5 Mar 2026, 07:10","5 Mar 2026, 08:00","","Press",,"",0,"warmup",30,8,,,',
      '"Upper","5 Mar 2026, 07:10","5 Mar 2026, 08:00","","Press",,"",1,"normal",52.5,5,,,9',
      '"Upper","5 Mar 2026, 07:10","5 Mar 2026, 08:00","","Dead Hang",,"",0,"normal",,,,45,',
      '"Back","26 Feb 2026, 18:20","26 Feb 2026, 19:05","","Pull Up",,"",0,"normal",,7,,,'
    ],
    skippedRowLabels: ['Not a set (no reps), 1, Row 4', 'No weight, 1, Row 5'],
    entryCount: 2,
    volume: '502.5 kg'
  },
  {
    title: 'FitNotes with identical rows',
    lines: [
      'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time,Comment',
      '2026-03-09,Cycling,Cardio,,,5.0,km,0:12:30,',
      ...Array(4).fill('2026-03-09,Barbell Row,Back,65.0,8,,,,')
    ],
    skippedRowLabels: ['Not a set (no reps), 1, Row 2'],
    entryCount: 4,
    volume: '2,080 kg'
  }
];

describe.each(EXPORTS)(
  'an export from $title',
  ({
    lines,
    unit = 'kg',
    selectedOptions = [],
    skippedRowLabels,
    entryCount,
    volume
  }) => {
    async function previewExport() {
      await renderImportPreview(`${lines.join('\n')}\n`, {
        settings: { unit }
      });

      for (const name of selectedOptions) {
        await selectOption(name);
      }
    }

    test('lists its skipped rows in the preview', async () => {
      await previewExport();

      expect(screen.queryAllByLabelText(/row \d+/i).map(getRowLabel)).toEqual(
        skippedRowLabels
      );
    });

    test('adds its sets to the log', async () => {
      await previewExport();

      await pressButton('Import');
      await pressButton('Open log');

      expect(screen.getByLabelText(`Entries, ${entryCount}`)).toBeVisible();
      expect(screen.getByLabelText(`Total volume, ${volume}`)).toBeVisible();
    });
  }
);
