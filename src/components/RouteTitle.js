import { getDestinationName, getOriginName } from "../format/route";
import { Title } from "./ui/Title";

export function RouteTitle({ leg, headingLevel }) {
  return (
    <Title
      text={`${getOriginName(leg)} to`}
      emphasis={getDestinationName(leg)}
      headingLevel={headingLevel}
    />
  );
}
