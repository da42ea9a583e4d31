import { clsx } from "clsx";
import { View } from "react-native";

import { Entrance } from "../ui/Entrance";
import { SectionHeading } from "../ui/Section";
import { ConnectionLinks } from "./ConnectionLinks";
import { FlightRow } from "./FlightRow";

/** Renders one item of `buildListItems`. */
export function FlightListItem({ entry, sectionTitle, isFeatured, links }) {
  return (
    <Entrance>
      <View className={clsx("gap-3 px-gutter", sectionTitle ? "pt-section" : "pt-3")}>
        {sectionTitle && <SectionHeading title={sectionTitle} />}
        {links.length > 0 && <ConnectionLinks links={links} departingLeg={entry.leg} />}
        <FlightRow entry={entry} isFeatured={isFeatured} />
      </View>
    </Entrance>
  );
}
