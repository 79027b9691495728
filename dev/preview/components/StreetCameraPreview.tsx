import {useEffect, useState} from 'react';

import type {CameraPreviewProps} from '../../../app/platform/components';
import {usePlatform} from '../../../app/platform/PlatformContext';
import type {DeviceRotation} from '../../../app/platform/sensors';

// The scene is 390 × 844 units and moves as far as the view through a 26 mm lens does.
const FOCAL_LENGTH = 0.75 * 844;
const HOUSE_WIDTH = 110;
const STREET_Y = 560;
const WALL_COLORS = [
  '#E9C9A3',
  '#C9D8C5',
  '#E7B2A0',
  '#F1E4C3',
  '#B9C6DC',
  '#DDBFD3',
];
const HOUSE_INDICES = Array.from({length: 11}, (_, index) => index);
const PATTERN_WIDTH = WALL_COLORS.length * HOUSE_WIDTH;

function House({index}: {index: number}) {
  const floorCount = 3 + (index % 3 === 1 ? 1 : 0);
  const top = STREET_Y - floorCount * 52 - 14;
  const windowYs = Array.from(
    {length: floorCount - 1},
    (_, floor) => top + 18 + floor * 52,
  );
  return (
    <g transform={`translate(${index * HOUSE_WIDTH})`}>
      <rect
        y={top}
        width={HOUSE_WIDTH + 1}
        height={STREET_Y - top}
        fill={WALL_COLORS[index % WALL_COLORS.length]}
      />
      <path
        d={`M-3 ${top + 1}l58 -58l58 58z`}
        fill={index % 2 ? '#9A4B34' : '#5B5560'}
      />
      {windowYs.flatMap(y =>
        [14, 45, 76].map(x => (
          <rect
            key={`${x} ${y}`}
            x={x}
            y={y}
            width={20}
            height={30}
            rx={2}
            fill="#4F6B80"
            stroke="#FFFFFF"
            strokeWidth={2.5}
          />
        )),
      )}
      <rect x={12} y={STREET_Y - 46} width={54} height={36} fill="#3F5666" />
      <rect x={76} y={STREET_Y - 46} width={22} height={46} fill="#6B4632" />
      <path
        d={`M10 ${STREET_Y - 56}h58l5 14h-68z`}
        fill={index % 3 ? '#C2410C' : '#0F766E'}
      />
    </g>
  );
}

/** Stands in for the camera with a drawn street that turns and tilts with the phone. */
export function StreetCameraPreview({isActive}: CameraPreviewProps) {
  const {orientation} = usePlatform();
  const [rotation, setRotation] = useState<DeviceRotation>({
    alpha: 0,
    beta: Math.PI / 2,
    gamma: 0,
  });

  useEffect(() => {
    if (isActive) return orientation.watchRotation(setRotation);
  }, [isActive, orientation]);

  const turn = (rotation.alpha * FOCAL_LENGTH) % PATTERN_WIDTH;
  const offsetX = turn > 0 ? turn - PATTERN_WIDTH : turn;
  const offsetY = (rotation.beta - Math.PI / 2) * FOCAL_LENGTH;
  return (
    <svg
      className="fill"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden>
      {isActive && (
        <>
          <linearGradient id="camera-sky" x2="0" y2="1">
            <stop stopColor="#4F8FCB" />
            <stop offset="0.6" stopColor="#DCEEF8" />
          </linearGradient>
          <rect width={390} height={844} fill="url(#camera-sky)" />
          <g transform={`translate(${offsetX} ${offsetY})`}>
            {HOUSE_INDICES.map(index => (
              <House key={index} index={index} />
            ))}
            <rect y={STREET_Y} width={1300} height={1400} fill="#8E8A85" />
            <rect y={STREET_Y} width={1300} height={40} fill="#CFC7BB" />
            <path
              d={`M0 ${STREET_Y + 140}h1300`}
              stroke="#F3EFE6"
              strokeWidth={7}
              strokeDasharray="60 50"
            />
          </g>
        </>
      )}
    </svg>
  );
}
