import { formatCityPair, getDestinationName, getOriginName } from "../format/route";
import { Title } from "./ui/Title";

// At the title size, more characters than this take three or more lines on a phone.
const MAX_TITLE_LENGTH = 36;

export function RouteTitle({ leg, headingLevel }) {
  return (
    <Title
      variant={formatCityPair(leg).length > MAX_TITLE_LENGTH ? "heading" : "title"}
      text={`${getOriginName(leg)} to`}
      emphasis={getDestinationName(leg)}
      headingLevel={headingLevel}
    />
  );
}
