import { useTranslation } from 'react-i18next';
import { ColorRuleEditor } from '@/components/dressCode/editor/ColorRuleEditor';
import { ExpandableSection } from '@/components/dressCode/editor/ExpandableSection';
import { ThemePicker } from '@/components/dressCode/editor/ThemePicker';
import { Pictogram } from '@/components/dressCode/Pictogram';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { VENUE_HINTS } from '@/constants/dressCode';
import { COLOR_RULE_KINDS } from '@/constants/dressCodeColors';
import { getOutfitColors } from '@/domain/dressCode/outfitPalette';
import { formatColorRule, formatTheme } from '@/domain/dressCode/summary';
import { toggleItem } from '@/domain/listEdits';
import { useTheme } from '@/hooks/useTheme';
import type { DressCodeDetails } from '@/schemas/dressCode';
import { parseHttpsUrl } from '@/schemas/text';

type DetailSectionsProps = {
  details: DressCodeDetails;
  /** Returns the first error at or below the dotted `path` inside the details. */
  getError: (path: string) => string | undefined;
  onChange: (patch: Partial<DressCodeDetails>) => void;
};

export function DetailSections({
  details,
  getError,
  onChange,
}: DetailSectionsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { theme, hints, inspirationUrl } = details;

  return (
    <ListGroup>
      <ExpandableSection
        icon="star"
        tone="yellow"
        title={t('dressCode.theme')}
        summary={theme && formatTheme(theme, t)}
        hasError={getError('theme') !== undefined}
      >
        <ThemePicker
          theme={theme}
          colors={getOutfitColors(details)}
          error={getError('theme')}
          onChange={(nextTheme) => onChange({ theme: nextTheme })}
        />
      </ExpandableSection>
      {COLOR_RULE_KINDS.map((kind) => (
        <ExpandableSection
          key={kind}
          icon={kind === 'wear' ? 'droplet' : 'slash'}
          tone={kind === 'wear' ? 'primary' : 'coral'}
          title={t(`dressCode.colors.${kind}`)}
          summary={formatColorRule(kind, details[kind], t)}
          hasError={getError(kind) !== undefined}
        >
          <ColorRuleEditor
            kind={kind}
            rule={details[kind]}
            swatchesError={getError(`${kind}.swatches`)}
            reasonError={getError(`${kind}.reason`)}
            onChange={(rule) => onChange({ [kind]: rule })}
          />
        </ExpandableSection>
      ))}
      <ExpandableSection
        icon="map-pin"
        tone="teal"
        title={t('dressCode.guide.venue')}
        summary={hints
          .map((hint) => t(`dressCode.hints.${hint}.name`))
          .join(' · ')}
      >
        <Row role="group" aria-label={t('dressCode.guide.venue')} isWrapping>
          {VENUE_HINTS.map((hint) => (
            <Chip
              key={hint}
              label={t(`dressCode.hints.${hint}.name`)}
              leading={
                !hints.includes(hint) && (
                  <Pictogram name={hint} color={colors.text} size={16} />
                )
              }
              isSelected={hints.includes(hint)}
              onPress={() => onChange({ hints: toggleItem(hints, hint) })}
            />
          ))}
        </Row>
      </ExpandableSection>
      <ExpandableSection
        icon="link"
        tone="info"
        title={t('dressCode.editor.inspiration')}
        summary={parseHttpsUrl(inspirationUrl?.trim() ?? '')?.hostname ?? null}
        hasError={getError('inspirationUrl') !== undefined}
      >
        <TextField
          label={t('dressCode.editor.inspirationUrl')}
          hint={t('dressCode.editor.inspirationHint')}
          value={inspirationUrl ?? ''}
          onChangeText={(text) => onChange({ inspirationUrl: text || null })}
          error={getError('inspirationUrl')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ExpandableSection>
    </ListGroup>
  );
}
