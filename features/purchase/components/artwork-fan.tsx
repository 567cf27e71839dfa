import type { ReactElement } from "react";

import koiArtwork from "@/assets/artwork/koi.webp";
import lakeArtwork from "@/assets/artwork/lake.webp";
import lemonsArtwork from "@/assets/artwork/lemons.webp";
import { CardFan } from "@/components/card-fan";
import { CoverImage } from "@/components/cover-image";

const HEIGHT_PER_WIDTH = 1.08;

interface ArtworkFanProps {
  readonly cardWidth: number;
  readonly offsetX: number;
}

export function ArtworkFan({ cardWidth, offsetX }: ArtworkFanProps): ReactElement {
  return (
    <CardFan
      front={<CoverImage source={lakeArtwork} />}
      left={<CoverImage source={koiArtwork} />}
      right={<CoverImage source={lemonsArtwork} />}
      cardWidth={cardWidth}
      cardHeight={cardWidth * HEIGHT_PER_WIDTH}
      offsetX={offsetX}
      offsetY={-cardWidth / 12}
    />
  );
}
