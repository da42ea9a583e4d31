import appConfig from "../../../app.json";
import { AppText } from "../ui/AppText";
import { DividedCard } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { Section } from "../ui/Section";

const ABOUT_TEXT =
  "A flight's clock starts when the chocks come away. Chocks gives the odds that yours arrives on time, and tells you why. A forecast is not a promise, so always go by your airline's boarding time.";
const PRIVACY_TEXT =
  "There is no account, and your flights and settings stay on this device. Our server receives only the flights that you look up or watch, a notification token and a random key. It is never sent your name, e-mail or location.";

export function AboutSection() {
  return (
    <Section title="About">
      <DividedCard>
        <AppText variant="prose">{ABOUT_TEXT}</AppText>
        <DetailRow title="Privacy" detail={PRIVACY_TEXT} />
        <DetailRow title="Version">
          <AppText tone="muted">{appConfig.expo.version}</AppText>
        </DetailRow>
      </DividedCard>
    </Section>
  );
}
