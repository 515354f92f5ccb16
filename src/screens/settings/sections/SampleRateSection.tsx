import type { ReactElement } from 'react';

import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';

export function SampleRateSection(): ReactElement {
  const { title, rows } = strings.settings.sampleRates;
  return (
    <Section title={title}>
      {rows.map(({ label, description, value }) => (
        <Row key={label} label={label} description={description}>
          <Text color="muted">{value}</Text>
        </Row>
      ))}
    </Section>
  );
}
