import { concatenateBytes } from "@/engine/bytes";
import {
  encodeText,
  encodeUint16BigEndian,
  encodeUint32BigEndian,
} from "@/engine/formats/export/binary-fields";
import { BOX_HEADER_BYTE_COUNT, encodeBox, encodeBoxHeader } from "@/engine/formats/export/iso-box";
import { getHevcPictureByteCount } from "@/engine/formats/hevc/encode-hevc-picture";
import {
  encodeHevcConfiguration,
  getColorCodePoints,
  type HevcFormat,
} from "@/engine/formats/hevc/hevc-configuration";
import { encodeIccProfile } from "@/engine/formats/icc/encode-icc-profile";
import { encodeResolutionExif } from "@/engine/formats/tiff/tiff-directory";
import type { Size } from "@/engine/geometry/point";

// The boxes are those of ISO/IEC 23008-12 and ISO/IEC 14496-12.

const GRID_ITEM_ID = 1;
const EXIF_ITEM_ID = 2;
const FIRST_TILE_ITEM_ID = 3;
/** The distance from the start of the Exif data to its TIFF header. */
const EXIF_IDENTIFIER_BYTE_COUNT = 6;

/** The positions of the properties in the `ipco` box. */
const PROPERTY_INDEXES = { configuration: 1, tileSize: 2, imageSize: 3, shared: [4, 5, 6] };
const ESSENTIAL_PROPERTY = 0x80;

/** An image that is cropped from the top left of a grid of equal tiles. */
export interface TileGrid extends Size {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly tileFormat: HevcFormat;
}

interface Item {
  readonly id: number;
  readonly type: "grid" | "Exif" | "hvc1";
  /** From the start of the media data. */
  readonly offset: number;
  readonly byteCount: number;
}

/** The version and the flags are 0. */
function encodeFullBox(type: string, ...fields: Uint8Array[]): Uint8Array {
  return encodeBox(type, encodeUint32BigEndian(0), ...fields);
}

/** Version 2. The flag hides a tile. */
function encodeItemInfo({ id, type }: Item): Uint8Array {
  return encodeBox(
    "infe",
    Uint8Array.of(2, 0, 0, type === "hvc1" ? 1 : 0),
    encodeUint16BigEndian(id, 0),
    encodeText(`${type}\0`),
  );
}

/** Each item has one extent, with a 4-byte offset and length. */
function encodeItemLocations(items: readonly Item[], mediaDataOffset: number): Uint8Array {
  const entries = items.flatMap(({ id, offset, byteCount }) => [
    encodeUint16BigEndian(id, 0, 1),
    encodeUint32BigEndian(mediaDataOffset + offset, byteCount),
  ]);
  return encodeFullBox(
    "iloc",
    Uint8Array.of(0x44, 0),
    encodeUint16BigEndian(items.length),
    ...entries,
  );
}

function encodeItemProperties(
  { width, height, tileFormat }: TileGrid,
  tileIds: readonly number[],
): Uint8Array {
  const { configuration, tileSize, imageSize, shared } = PROPERTY_INDEXES;
  const encodeAssociation = (id: number, indexes: readonly number[]): Uint8Array =>
    Uint8Array.of(id >> 8, id, indexes.length, ...indexes);
  const properties = [
    encodeBox("hvcC", encodeHevcConfiguration(tileFormat)),
    encodeFullBox("ispe", encodeUint32BigEndian(tileFormat.width, tileFormat.height)),
    encodeFullBox("ispe", encodeUint32BigEndian(width, height)),
    encodeBox("colr", encodeText("prof"), encodeIccProfile(tileFormat.colorProfile)),
    encodeBox(
      "colr",
      encodeText("nclx"),
      encodeUint16BigEndian(...getColorCodePoints(tileFormat)),
      Uint8Array.of(0),
    ),
    encodeFullBox("pixi", Uint8Array.of(3, 8, 8, 8)),
  ];
  const associations = [
    encodeAssociation(GRID_ITEM_ID, [imageSize, ...shared]),
    ...tileIds.map((id) =>
      encodeAssociation(id, [configuration | ESSENTIAL_PROPERTY, tileSize, ...shared]),
    ),
  ];
  return encodeBox(
    "iprp",
    encodeBox("ipco", ...properties),
    encodeFullBox("ipma", encodeUint32BigEndian(associations.length), ...associations),
  );
}

function encodeItemReferences(tileIds: readonly number[]): Uint8Array {
  return encodeFullBox(
    "iref",
    encodeBox("dimg", encodeUint16BigEndian(GRID_ITEM_ID, tileIds.length, ...tileIds)),
    encodeBox("cdsc", encodeUint16BigEndian(EXIF_ITEM_ID, 1, GRID_ITEM_ID)),
  );
}

/** Returns the start of a HEIC file. The picture of each tile must follow, in row-major order. */
export function encodeHeifHeader(grid: TileGrid, dpi: number): Uint8Array {
  const { width, height, columnCount, rowCount, tileFormat } = grid;
  const gridData = Uint8Array.of(
    0,
    0,
    rowCount - 1,
    columnCount - 1,
    ...encodeUint16BigEndian(width, height),
  );
  const exifData = concatenateBytes([
    encodeUint32BigEndian(EXIF_IDENTIFIER_BYTE_COUNT),
    encodeResolutionExif(dpi),
  ]);
  const tileIds = Array.from(
    { length: columnCount * rowCount },
    (_, index) => FIRST_TILE_ITEM_ID + index,
  );
  const tileByteCount = getHevcPictureByteCount(tileFormat);
  const getTileOffset = (tileIndex: number): number =>
    gridData.length + exifData.length + tileIndex * tileByteCount;
  const items: Item[] = [
    { id: GRID_ITEM_ID, type: "grid", offset: 0, byteCount: gridData.length },
    { id: EXIF_ITEM_ID, type: "Exif", offset: gridData.length, byteCount: exifData.length },
    ...tileIds.map((id, index): Item => ({
      id,
      type: "hvc1",
      offset: getTileOffset(index),
      byteCount: tileByteCount,
    })),
  ];

  const brand = tileFormat.chromaFormat === "4:2:0" ? "heic" : "heix";
  const fileType = encodeBox("ftyp", encodeText(`${brand}\0\0\0\0mif1${brand}`));
  const descriptions = [
    encodeFullBox("hdlr", new Uint8Array(4), encodeText("pict"), new Uint8Array(13)),
    encodeFullBox("pitm", encodeUint16BigEndian(GRID_ITEM_ID)),
    encodeFullBox("iinf", encodeUint16BigEndian(items.length), ...items.map(encodeItemInfo)),
    encodeItemReferences(tileIds),
    encodeItemProperties(grid, tileIds),
  ];
  const encodeMetadata = (mediaDataOffset: number): Uint8Array =>
    encodeFullBox("meta", ...descriptions, encodeItemLocations(items, mediaDataOffset));
  return concatenateBytes([
    fileType,
    encodeMetadata(fileType.length + encodeMetadata(0).length + BOX_HEADER_BYTE_COUNT),
    encodeBoxHeader("mdat", getTileOffset(tileIds.length)),
    gridData,
    exifData,
  ]);
}
