// A local map that draws nothing. `drawn` records the props of whatever is mounted on it.
const { useEffect } = require('react');

const drawn = { maps: [], polylines: [], markers: [] };

const recorder = (list) =>
  function Recorded(props) {
    useEffect(() => {
      list.push(props);
      return () => void list.splice(list.indexOf(props), 1);
    }, [props]);
    return props.children;
  };

module.exports = {
  __esModule: true,
  default: recorder(drawn.maps),
  Polyline: recorder(drawn.polylines),
  Marker: recorder(drawn.markers),
  drawn,
};
