import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';

interface LicenseRowProps {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Empty if the package is published without a license file. */
  text: string;
}

export function LicenseRow({ name, license, text }: LicenseRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="active:bg-control"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row label={name} description={license}>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
        </Row>
      </Pressable>
      {isExpanded && (
        <Text selectable variant="caption" color="muted" className="px-4 pb-4 leading-[18px]">
          {text || strings.about.formatLicenseStatement(name, license)}
        </Text>
      )}
    </>
  );
}
