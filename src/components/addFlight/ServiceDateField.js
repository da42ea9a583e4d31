import {
  addDaysToDate,
  isDateInRange,
  isServiceDate,
  MAX_DAYS_AHEAD,
  MAX_DAYS_BACK,
} from "@chocks/core/serviceDate";
import { useController } from "react-hook-form";

import { RELATIVE_DAYS } from "../../format/dates";
import { getErrorMessage } from "../../format/errorMessages";
import { SegmentedControl } from "../ui/SegmentedControl";
import { DatePicker } from "./DatePicker";
import { FormField } from "./FormField";

const LABEL = "Departure date";

export function ServiceDateField({ control, today, onEdit }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: "serviceDate",
    rules: {
      validate: (date) => isServiceDate(date) && isDateInRange(date, today),
      onChange: onEdit,
    },
  });
  const nearbyDayOptions = RELATIVE_DAYS.map(({ dayOffset, label }) => ({
    value: addDaysToDate(today, dayOffset),
    label,
  }));

  return (
    <FormField
      label={LABEL}
      hint="The date at the airport that you leave from."
      errorMessage={error && getErrorMessage("date_out_of_range")}
    >
      <SegmentedControl
        label="Nearby days"
        options={nearbyDayOptions}
        value={value}
        onChange={onChange}
      />
      <DatePicker
        label={LABEL}
        value={value}
        minDate={addDaysToDate(today, -MAX_DAYS_BACK)}
        maxDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
        onChange={onChange}
      />
    </FormField>
  );
}
