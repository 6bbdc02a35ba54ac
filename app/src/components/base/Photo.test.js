import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Photo} from './Photo';

const photo = {url: '/media/maple'};
const viewsOf = type => screen.root.findAll(node => node.type === type);
const cachingViews = () => viewsOf('FastImageView');

test('a public photo is kept, and not asked for again', () => {
  render(<Photo label="Maple" photo={photo} />);

  expect(cachingViews()[0].props.source.cache).toBe('immutable');
});

describe.each([
  ['from the server', {photo, authorised: true}],
  ['just picked', {uri: 'file:///tmp/xray.png'}],
])('an X-ray %s stays out of the disk cache', (_, props) => {
  test('on iOS', () => {
    render(<Photo label="X-ray" {...props} />);

    expect(cachingViews()).toHaveLength(0);
    expect(viewsOf('Image')).toHaveLength(1);
  });

  test('on Android', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    render(<Photo label="X-ray" {...props} />);
    platform.restore();

    expect(cachingViews()[0].props.source.cache).toBe('web');
  });
});

test('a photo with a focus is first laid out in its own proportions', () => {
  const focused = {...photo, width: 400, height: 200, focusX: 1, focusY: 0.5};
  render(<Photo label="Maple" photo={focused} />);
  expect(cachingViews()).toHaveLength(0);

  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 100, height: 100}},
  });

  expect(viewsOf('View').at(-1)).toHaveStyle({
    width: 200,
    height: 100,
    left: -100,
  });
});
