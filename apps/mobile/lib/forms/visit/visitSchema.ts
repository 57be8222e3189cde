import { type CalendarDate, getLatestRecordDate } from '@hoofnote/domain/calendar';
import { MAX_LENGTH, RANGES } from '@hoofnote/domain/limits';
import { type DecimalSeparator, formatDecimalInput } from '@hoofnote/domain/numbers';
import type { HealthEvent, RecordFields, Units } from '@hoofnote/domain/records';
import * as v from 'valibot';

import { buildOptionalNumber, buildOptionalText, buildOptionalWeight, requireNumber } from '../validators';
import { listCare, listPlannedEvents } from './visitPlan';
import { getCareKey, type VisitValues } from './visitValues';

export type EventFields = RecordFields<'healthEvent'>;

interface VisitContext {
  today: CalendarDate;
  units: Units;
  decimalSeparator: DecimalSeparator;
  costDecimalCount: number;
  /** The event being edited. */
  event: HealthEvent | null;
}

type ReportError = (path: string, message: string) => void;

function buildNumberSchemas({
  units,
  decimalSeparator,
  costDecimalCount,
  event,
}: VisitContext): Record<'cost' | 'weightKg' | 'eggsPerGram', v.GenericSchema<string, number | null>> {
  const exampleCost = formatDecimalInput(85.25, decimalSeparator);
  const eggsMessage = `Enter eggs per gram, from ${RANGES.eggsPerGram.min} to ${RANGES.eggsPerGram.max}.`;
  return {
    cost: buildOptionalNumber({
      ...RANGES.cost,
      decimalSeparator,
      // A cost that was entered in another currency keeps its cents.
      decimalCount: Math.max(costDecimalCount, 2),
      message: `Enter an amount, like 85 or ${exampleCost}.`,
    }),
    weightKg: requireNumber(
      buildOptionalWeight(units, decimalSeparator, event?.weightKg ?? null),
      'Enter the weight.',
    ),
    eggsPerGram: requireNumber(
      buildOptionalNumber({
        ...RANGES.eggsPerGram,
        decimalSeparator,
        decimalCount: 0,
        unitPattern: /epg$/i,
        message: eggsMessage,
      }),
      eggsMessage,
    ),
  };
}

function checkChoices(values: VisitValues, today: CalendarDate, reportError: ReportError): void {
  const care = listCare(values);
  if (values.horseIds.length === 0) reportError('horseIds', 'Choose at least one horse.');
  else if (listPlannedEvents(values).length === 0)
    reportError('vaccineNames', 'Choose at least one vaccine.');
  if (values.date > getLatestRecordDate(today)) reportError('date', 'Choose tomorrow at the latest.');
  if (care.some(({ nextDueDate }) => nextDueDate !== null && nextDueDate <= values.date)) {
    reportError('dueDates', 'The next due date must be after the date of this visit.');
  }
}

/** Only the fields of the chosen type are read. A horse's cost is stored on its first event. */
function buildEvents(values: VisitValues, context: VisitContext, reportError: ReportError): EventFields[] {
  function parseField<Output>(
    path: string,
    schema: v.GenericSchema<string, Output>,
    text = '',
  ): Output | null {
    const result = v.safeParse(schema, text);
    if (!result.success) reportError(path, result.issues[0].message);
    return result.success ? result.output : null;
  }

  const { type, measurements, lotNumbers } = values;
  const schemas = buildNumberSchemas(context);
  const label = buildOptionalText();
  const isEggCount = type === 'deworming' && values.isEggCount;
  const cost = parseField('cost', schemas.cost, values.cost);
  const sharedFields = {
    providerId: values.providerId || null,
    notes: parseField('notes', buildOptionalText(MAX_LENGTH.notes), values.notes),
    shoeType: type === 'farrier' ? parseField('shoeType', label, values.shoeType) : null,
    product: type === 'deworming' && !isEggCount ? parseField('product', label, values.product) : null,
  };
  if (type === 'vaccination') parseField('typedVaccine', label, values.typedVaccine);

  return listPlannedEvents(values).map((event, index, events) => {
    const measurementPath = `measurements.${event.horseId}`;
    const measurement = measurements[event.horseId];
    return {
      ...event,
      ...sharedFields,
      cost: events[index - 1]?.horseId === event.horseId ? null : cost,
      lotNumber: parseField('lotNumbers', label, lotNumbers[getCareKey(values, event.vaccineName)]),
      eggsPerGram: isEggCount ? parseField(measurementPath, schemas.eggsPerGram, measurement) : null,
      weightKg: type === 'weight' ? parseField(measurementPath, schemas.weightKg, measurement) : null,
    };
  });
}

export function buildVisitSchema(
  context: VisitContext,
): v.GenericSchema<VisitValues, { events: EventFields[] }> {
  return v.pipe(
    v.custom<VisitValues>(() => true),
    v.rawTransform(({ dataset: { value: values }, addIssue }) => {
      const reportError: ReportError = (key, message) =>
        addIssue({
          message,
          path: [{ type: 'unknown', origin: 'value', input: values, key, value: undefined }],
        });
      checkChoices(values, context.today, reportError);
      return { events: buildEvents(values, context, reportError) };
    }),
  );
}
