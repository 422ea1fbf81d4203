// The library includes this header of react-native-worklets and uses nothing from it.
#pragma once
