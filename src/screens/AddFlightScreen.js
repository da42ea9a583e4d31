import { parseFlightCode } from "@chocks/core/flightCode";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, KeyboardAvoidingView, View } from "react-native";

import { FlightCodeField } from "../components/addFlight/FlightCodeField";
import { LegChooser } from "../components/addFlight/LegChooser";
import { ServiceDateField } from "../components/addFlight/ServiceDateField";
import { useDiscardPrompt } from "../components/addFlight/useDiscardPrompt";
import { ErrorNotice } from "../components/ErrorNotice";
import { Button } from "../components/ui/Button";
import { Screen, ScreenBody, ScreenHeader } from "../components/ui/Screen";
import { Title } from "../components/ui/Title";
import { useToday } from "../hooks/useToday";
import { useAddFlight } from "../state/hooks/useAddFlight";

export function AddFlightScreen({ navigation }) {
  const today = useToday();
  const { findLegs, findSavedFlightId, saveLeg, isAtLimit } = useAddFlight();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { flightCode: "", serviceDate: today },
  });
  const lookup = useMutation({ mutationFn: (query) => findLegs(query) });
  const scrollViewRef = useRef(null);
  useDiscardPrompt(formState.dirtyFields.flightCode === true);

  const legs = lookup.data ?? [];

  function openFlight({ flightId, isDuplicate }) {
    navigation.replace(
      "FlightDetail",
      isDuplicate ? { flightId, notice: "duplicate" } : { flightId },
    );
  }

  const submitLookup = handleSubmit(({ flightCode, serviceDate }) => {
    Keyboard.dismiss();
    const query = { ...parseFlightCode(flightCode), serviceDate };
    const savedFlightId = findSavedFlightId(query);
    if (savedFlightId === null) lookup.mutate(query);
    else openFlight({ flightId: savedFlightId, isDuplicate: true });
  });

  function scrollToResult() {
    if (!lookup.isIdle) scrollViewRef.current.scrollToEnd();
  }

  return (
    <Screen>
      <ScreenHeader />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScreenBody ref={scrollViewRef} onContentSizeChange={scrollToResult}>
          <Title text="Add" emphasis="Flight" headingLevel={1} />
          <FlightCodeField control={control} onEdit={lookup.reset} onSubmit={submitLookup} />
          <ServiceDateField control={control} today={today} onEdit={lookup.reset} />
          <View className="gap-3">
            {isAtLimit && <ErrorNotice errorCode="watch_limit_reached" tone="watch" />}
            {lookup.isError && <ErrorNotice errorCode={lookup.error.code} />}
            {legs.length > 0 ? (
              <LegChooser
                legs={legs}
                canSave={!isAtLimit}
                onSave={(leg) => openFlight(saveLeg(leg))}
              />
            ) : (
              <Button label="Find flight" isBusy={lookup.isPending} onPress={submitLookup} />
            )}
          </View>
        </ScreenBody>
      </KeyboardAvoidingView>
    </Screen>
  );
}
